import { QueryClientProvider } from "@tanstack/react-query";
import type { PropsWithChildren, ReactElement } from "react";

import { accountCache } from "@/queries/account-cache";
import { useObservable } from "@/utils/observable";

/**
 * Gives its children the account's query client, and mounts them anew when that account is left. It goes around each
 * screen, never around a navigator, which would lose its history.
 */
export function AccountScope({ children }: PropsWithChildren): ReactElement {
  const { id, client } = useObservable(accountCache);
  return (
    <QueryClientProvider key={id} client={client}>
      {children}
    </QueryClientProvider>
  );
}
