import { expect, vi } from "vitest";

import type { Client } from "./client";
import type { Community } from "./community";

/** Opens a live call at the current version, and resolves once the server is holding it. */
export async function holdLiveCall({ context }: Pick<Community, "context">, client: Client) {
  const { version } = await client.read("/notifications/live");
  const listen = vi.spyOn(context.signals, "listen");
  const answer = client.get(`/notifications/live?version=${version}`);
  await vi.waitFor(() => expect(listen).toHaveBeenCalled(), { interval: 2, timeout: 10_000 });
  listen.mockRestore();
  return { version, answer };
}
