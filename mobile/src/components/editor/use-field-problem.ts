import { useState } from "react";

import { CallFailure } from "@/api/call-failure";
import type { DraftText } from "@/drafts/draft";
import { fieldProblemOf } from "@/drafts/draft-checks";
import type { OpenDraft } from "@/drafts/open-draft";
import { useDraftValue } from "@/drafts/use-draft-value";

/** What every text has on its way to being right. These are said only after a try to publish. */
const EARLY_PROBLEMS = ["title_empty", "body_empty"];

export interface FieldProps {
  open: OpenDraft;
  /** Why the last try to publish failed, if one did. */
  refusal: unknown;
  readOnly: boolean;
}

/** A field's text and what is wrong with it. The server's complaint stands until the text changes. */
export function useFieldProblem(
  { open, refusal }: FieldProps,
  field: keyof DraftText,
): { value: string; problem?: string } {
  const value = useDraftValue(open, ({ draft }) => draft[field]);
  const [refused, setRefused] = useState({ refusal, value });
  if (refused.refusal !== refusal) setRefused({ refusal, value });

  const problem = fieldProblemOf(field, value);
  if (problem) return { value, problem: refusal || !EARLY_PROBLEMS.includes(problem) ? problem : undefined };
  const complaint = refusal instanceof CallFailure ? refusal.details.fields?.[field] : undefined;
  return { value, problem: refused.value === value ? complaint : undefined };
}
