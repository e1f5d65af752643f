import {
  replaceEqualDeep,
  useMutation,
  useQueryClient,
  type QueryClient,
  type QueryKey,
  type UseMutationResult,
} from "@tanstack/react-query";

import { errorMessage } from "@/api/call-failure";
import { showToast } from "@/utils/toasts";

import { accountCache } from "./account-cache";

export type Action<Input = void, Answer = void> = (input: Input) => Promise<Answer>;
export type Write<Input = void, Answer = void> = UseMutationResult<Answer, Error, Input>;

/** A call with its cache edits. It reaches a cache only through `client`, which is that of the account that began it. */
type CacheAction<Input, Answer> = (client: QueryClient, input: Input) => Promise<Answer>;

class AccountLeft extends Error {}

export function toastError(error: unknown): void {
  if (!(error instanceof AccountLeft)) showToast({ tone: "error", text: errorMessage(error) });
}

/** Once its account has been left, an action rejects, so that what would follow it is never shown to the next user. */
export function useAction<Input = void, Answer = void>(action: CacheAction<Input, Answer>): Action<Input, Answer> {
  const client = useQueryClient();

  function requireSameAccount(): void {
    if (client !== accountCache.get().client) throw new AccountLeft();
  }

  return async (input) => {
    requireSameAccount();
    return action(client, input).finally(requireSameAccount);
  };
}

/** An action with its pending and error state. Pass `toastError` where the control has no room for a message. */
export function useWrite<Input = void, Answer = void>(
  action: CacheAction<Input, Answer>,
  onError?: (error: Error) => void,
): Write<Input, Answer> {
  return useMutation({ mutationFn: useAction(action), onError });
}

/** A key without its last parts stands for all that begin so. */
export function invalidate(client: QueryClient, ...keys: QueryKey[]): void {
  for (const queryKey of keys) void client.invalidateQueries({ queryKey });
}

/** Edits what is cached under a key. An edit is no fresh answer, and one that changes nothing is left out. */
export function editData<Data>(client: QueryClient, queryKey: QueryKey, edit: (data: Data) => Data): void {
  for (const query of client.getQueryCache().findAll({ queryKey })) {
    const { data, dataUpdatedAt } = query.state;
    const edited = data === undefined ? data : replaceEqualDeep(data, edit(data as Data));
    if (edited !== data) client.setQueryData(query.queryKey, edited, { updatedAt: dataUpdatedAt });
  }
}
