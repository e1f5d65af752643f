import { useState } from "react";

import { observable, useObservable } from "@/utils/observable";

/** The server's page that the app started on, until the app has taken its place. */
export const servedPage = observable<"shown" | "scrolled" | "gone">("gone");

/**
 * Whether the reader scrolled the server's page of this screen. Their place then wins over what the address links to,
 * until `link` changes.
 */
export function useScrolledServedPage(link: string): boolean {
  const state = useObservable(servedPage);
  const [scrolledAt, setScrolledAt] = useState<string>();
  if (state === "scrolled" && scrolledAt === undefined) setScrolledAt(link);
  return scrolledAt === link;
}
