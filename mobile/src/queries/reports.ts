import type { Author, NewReport, Report } from "@tenvotes/contract";

import { moderationCalls } from "@/services/moderation";

import { invalidate, useAction, useWrite, type Action, type Write } from "./actions";
import { articleKeys, cardListsKey } from "./articles";
import { idOf, usePages, type Pages } from "./pages";
import { profileKeys } from "./profiles";
import { withRetryKey } from "./retry-keys";
import { threadKeys } from "./threads";

const reportsKey = ["reports"];

export interface ModerationOption {
  name: "dismiss" | "remove" | "ban" | "both";
  send: () => Promise<unknown>;
}

export function useReports(): Pages<Report> {
  return usePages(reportsKey, moderationCalls.queue, idOf);
}

export function useSendReport(): Action<NewReport> {
  return useAction((client, report) =>
    withRetryKey(client, JSON.stringify(report), (key) => moderationCalls.report(report, key)),
  );
}

/** What a moderator can do about a person, or about a report on them or on what they wrote. */
export function moderationOptions(person: Author | null, report?: Report): ModerationOption[] {
  const options: ModerationOption[] = [];
  const content = report &&
    report.targetType !== "user" && { targetType: report.targetType, targetId: report.targetId };
  if (report) options.push({ name: "dismiss", send: () => moderationCalls.dismiss(report.id) });
  if (content) options.push({ name: "remove", send: () => moderationCalls.remove(content) });
  if (person)
    options.push({ name: "ban", send: () => moderationCalls.ban({ userId: person.id, reportId: report?.id }) });
  // Removal closes the report, so it comes last: after a failure halfway, the report is still in the queue.
  if (person && content) {
    options.push({
      name: "both",
      send: () => moderationCalls.ban({ userId: person.id }).then(() => moderationCalls.remove(content)),
    });
  }
  return options;
}

export function useModerate(): Write<ModerationOption> {
  return useWrite(async (client, option) => {
    await option.send();
    invalidate(client, reportsKey, profileKeys.all, cardListsKey, articleKeys.all, threadKeys.all);
  });
}
