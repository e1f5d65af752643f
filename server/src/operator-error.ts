/** Something the operator can put right. Commands print its one sentence, with no stack. */
export class OperatorError extends Error {}

/** For work that the machine or the database may refuse, where a stack would tell the operator nothing. */
export async function explained<Result>(failure: string, work: () => Promise<Result>): Promise<Result> {
  try {
    return await work();
  } catch (error) {
    throw error instanceof OperatorError ? error : new OperatorError(`${failure}: ${reasonOf(error)}.`);
  }
}

export function reasonOf(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  return error.message || (codeOf(error) ?? error.name);
}

export function codeOf(error: unknown): string | undefined {
  const code = (error as { code?: unknown } | null)?.code;
  return typeof code === "string" ? code : undefined;
}
