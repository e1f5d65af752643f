import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import { failureText } from "@/api/call-failure";
import { showToast } from "@/utils/toasts";

export function toastFailure(error: unknown): void {
  showToast({ tone: "error", text: failureText(error) });
}

/** A write from a control that has no room for a message of its own: a refusal becomes a toast. */
export function useWrite<Input = void>(
  write: (input: Input) => Promise<unknown>,
): UseMutationResult<unknown, Error, Input> {
  return useMutation<unknown, Error, Input>({ mutationFn: write, onError: toastFailure });
}
