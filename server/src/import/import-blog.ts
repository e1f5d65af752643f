import type { Context } from "../context";
import { OperatorError } from "../operator-error";
import { assertMayPublish, type Job } from "./job";
import { clearStaging } from "./pictures/staging";
import { findPostFiles } from "./posts/find-posts";
import { Report } from "./report";
import { runImport } from "./run";
import { readSiteSettings } from "./site-settings";
import { openSource } from "./source/open";

export interface ImportOptions {
  username: string;
  /** A folder or a zip. */
  from: string;
  /** Where the blog was published, in place of what its settings say. */
  site?: URL;
  isDryRun?: boolean;
  onProgress?: Job["onProgress"];
}

/** Publishes a blog's posts, or an export's articles, as that user. What an earlier run published is left alone. */
export async function importBlog(context: Context, options: ImportOptions): Promise<Report> {
  const { username, from, isDryRun = false, onProgress } = options;
  const users = context.db.selectFrom("users").selectAll().where("username_key", "=", username.toLowerCase());
  const user = await users.executeTakeFirst();
  if (!user?.username) throw new OperatorError(`There is no user named ${username}.`);
  assertMayPublish(user, context.clock.now());

  const source = await openSource(from);
  try {
    const report = new Report();
    const found = await findPostFiles(source, report);
    if (found.files.length + report.skipped.size === 0) throw new OperatorError(`${from} holds no markdown files.`);
    const { address, timeZone } = await readSiteSettings(source, found.siteRoots);
    const site = options.site ?? address;
    await runImport({ context, userId: user.id, source, site, timeZone, isDryRun, report, onProgress }, found);
    return report;
  } finally {
    source.close();
    if (!isDryRun) await clearStaging(context.settings);
  }
}
