import AsyncStorage from "@react-native-async-storage/async-storage";
import * as z from "zod";

import { observable } from "@/utils/observable";

import { parseStored } from "./device-store";

const KEY = "tenvotes.after-link";

const intentSchema = z.union([z.object({ favorite: z.string() }), z.object({ follow: z.string() })]);

/** What a guest tapped, to be done for them once they are in. Never a vote, which is final. */
export type SignInIntent = z.infer<typeof intentSchema>;

/** Not part of the address, where anyone's link could put it. */
export const signInIntent = observable<SignInIntent | undefined>(undefined);

const linkRequestSchema = z.object({
  email: z.string(),
  next: z.string().optional(),
  username: z.string().optional(),
  intent: intentSchema.optional(),
});

/** A mailed link opens in a new tab or after a restart, so what its asker was doing waits in storage. */
export type LinkRequest = z.infer<typeof linkRequestSchema>;

export async function readLinkRequest(email: string): Promise<LinkRequest> {
  const stored = linkRequestSchema.safeParse(parseStored(await AsyncStorage.getItem(KEY).catch(() => null))).data;
  return stored?.email === email ? stored : { email };
}

/** Asking again for a link that expired keeps what the first request knew. */
export async function storeLinkRequest({ email, next, username }: Omit<LinkRequest, "intent">): Promise<void> {
  const earlier = await readLinkRequest(email);
  const request: LinkRequest = {
    email,
    next: next ?? earlier.next,
    username: username ?? earlier.username,
    intent: signInIntent.get() ?? earlier.intent,
  };
  await AsyncStorage.setItem(KEY, JSON.stringify(request)).catch(() => undefined);
}

export function forgetSignInIntent(): void {
  signInIntent.set(undefined);
  AsyncStorage.removeItem(KEY).catch(() => undefined);
}
