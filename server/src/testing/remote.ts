import { bodyOf, clientThrough, type Client } from "./client";
import { PASSWORD } from "./community";

/** A client that calls over the network, for a server in another process. */
export function remoteClient(origin: string, token?: string) {
  return clientThrough(async (method, url, payload, headers = {}) => {
    const isJson = payload !== undefined && !(payload instanceof FormData);
    const reply = await fetch(origin + url, {
      method,
      body: isJson ? JSON.stringify(payload) : (payload as FormData),
      headers: {
        ...(isJson && { "content-type": "application/json" }),
        ...(token && { authorization: `Bearer ${token}` }),
        ...headers,
      },
    });
    const bytes = Buffer.from(await reply.arrayBuffer());
    const body = reply.headers.get("content-type")?.startsWith("application/json") ? JSON.parse(String(bytes)) : "";
    return { status: reply.status, body, headers: Object.fromEntries(reply.headers), bytes };
  });
}

export async function signUp(guest: Client, username: string) {
  const address = `${username}@example.org`;
  const { token, user } = await bodyOf(guest.post("/auth/signup", { email: address, password: PASSWORD, username }));
  return { id: user.id as string, token: token as string, username, address };
}
