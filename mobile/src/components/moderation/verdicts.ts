import type { Author, Report } from "@tenvotes/contract";

import { refetchUnder } from "@/api/cache-edits";
import { queryKeys } from "@/api/query-keys";
import { moderationCalls } from "@/services/moderation";

export interface Verdict {
  name: "dismiss" | "remove" | "ban" | "both";
  carryOut: () => Promise<unknown>;
}

/** What a moderator can do about a person, or about a report on them or on what they wrote. */
export function verdictsOn(person: Author | null, report?: Report): Verdict[] {
  const verdicts: Verdict[] = [];
  const content = report &&
    report.targetType !== "user" && { targetType: report.targetType, targetId: report.targetId };
  if (report) verdicts.push({ name: "dismiss", carryOut: () => moderationCalls.dismiss(report.id) });
  if (content) verdicts.push({ name: "remove", carryOut: () => moderationCalls.remove(content) });
  if (person)
    verdicts.push({ name: "ban", carryOut: () => moderationCalls.ban({ userId: person.id, reportId: report?.id }) });
  // Removal closes the report, so it comes last: after a failure halfway, the report is still in the queue.
  if (person && content) {
    verdicts.push({
      name: "both",
      carryOut: () => moderationCalls.ban({ userId: person.id }).then(() => moderationCalls.remove(content)),
    });
  }
  return verdicts;
}

export async function passVerdict(verdict: Verdict): Promise<void> {
  await verdict.carryOut();
  refetchUnder(queryKeys.reports, queryKeys.profiles, queryKeys.cardLists, queryKeys.articles, queryKeys.threads);
}
