import { checkPost } from "./check-post";
import type { Job } from "./job";
import { reserve, type Reservation } from "./ledger";
import { linkRewriterFor } from "./links/link-rewriter";
import { inOrderOfDates, withoutRepeats } from "./order";
import type { Found } from "./posts/find-posts";
import { pageCheckFor } from "./posts/pages";
import type { Post } from "./posts/post";
import { readPost } from "./posts/read-post";
import { publishPost } from "./publish";
import { skipReason } from "./skip";
import { hasSameText } from "./traits";

/** Gives the results of the files that were not skipped. */
async function eachFile<File extends { path: string }, Result>(
  { report, onProgress }: Job,
  step: string,
  files: File[],
  work: (file: File) => Promise<Result>,
): Promise<Map<File, Result>> {
  const results = new Map<File, Result>();
  for (const [index, file] of files.entries()) {
    try {
      results.set(file, await work(file));
    } catch (error) {
      report.skip(file.path, skipReason(error));
    }
    onProgress?.(step, index + 1, files.length);
  }
  return results;
}

function reportEarlier({ report }: Job, post: Post, { status, traits }: Reservation): void {
  if (status !== "published") report.skip(post.path, `its article was ${status} here, and is not brought back`);
  else if (hasSameText(traits, post.traits)) report.present++;
  else report.skip(post.path, "it was imported before; the file has changed since, and the article stays as it is");
}

export async function runImport(job: Job, found: Found): Promise<void> {
  const { source, timeZone, context } = job;
  const reading = { source, timeZone, pageCheck: pageCheckFor(found), now: context.clock.now() };
  const read = await eachFile(job, "Reading", found.files, (file) => readPost(reading, file));
  const posts = await inOrderOfDates(job, withoutRepeats(job, [...read.values()]));
  job.report.lacksSite = !job.site && posts.some((post) => !post.exported);
  const rewriteLink = linkRewriterFor(posts, job.site);
  const pictures = await eachFile(job, "Checking", posts, (post) => checkPost(job, post, rewriteLink));
  const reservations = await reserve(job, [...pictures.keys()]);

  function idOf(post: Post): string | undefined {
    const { articleId, status } = reservations.get(post) ?? {};
    return status === null || status === "published" ? articleId : undefined;
  }
  await eachFile(job, "Publishing", [...pictures.keys()], async (post) => {
    const reservation = reservations.get(post) as Reservation;
    if (reservation.status) return reportEarlier(job, post, reservation);
    const linkTo = (destination: string): string | null | undefined => rewriteLink(post, destination, idOf);
    await publishPost(job, { post, pictures: pictures.get(post) ?? new Map(), reservation, linkTo });
  });
}
