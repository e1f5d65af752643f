import { fieldProblemText, isFieldProblem } from "@tenvotes/contract";

import { currentLanguage } from "@/i18n";

/** The contract's schemas report a problem's key; the server has already turned it into a sentence. */
export function fieldText(problem: string | undefined): string | undefined {
  return problem && isFieldProblem(problem) ? fieldProblemText(problem, currentLanguage()) : problem;
}
