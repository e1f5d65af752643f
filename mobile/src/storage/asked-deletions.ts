import { keysStartingWith, removeKeys, writeMakingRoom } from "./device-store";

// Accounts whose deletion was sent from this device, until the server has said how that ended.
const KEYS = "tenvotes.deleting:";

export function rememberDeletion(userId: string): Promise<void> {
  return writeMakingRoom(KEYS + userId, "asked").catch(() => undefined);
}

export function forgetDeletion(userId: string): Promise<void> {
  return removeKeys([KEYS + userId]).catch(() => undefined);
}

export async function readAskedDeletions(): Promise<string[]> {
  const keys = await keysStartingWith(KEYS).catch(() => []);
  return keys.map((key) => key.slice(KEYS.length));
}
