import type { FastifyInstance, InjectOptions } from "fastify";
import { expect } from "vitest";

export interface Answer {
  status: number;
  // eslint-disable-next-line @typescript-eslint/no-explicit-any -- tests read whatever the server sent
  body: any;
  headers: Record<string, unknown>;
  bytes: Buffer;
}

type Headers = Record<string, string>;

type Send = (method: string, url: string, payload?: unknown, headers?: Headers) => Promise<Answer>;

export type Client = ReturnType<typeof clientThrough>;

export function clientOf(app: FastifyInstance, token?: string) {
  async function send(method: string, url: string, payload?: unknown, headers: Headers = {}): Promise<Answer> {
    const reply = await app.inject({
      method,
      url,
      payload,
      headers: { ...(token && { authorization: `Bearer ${token}` }), ...headers },
    } as InjectOptions);
    const isJson = String(reply.headers["content-type"]).startsWith("application/json");
    return {
      status: reply.statusCode,
      body: isJson ? reply.json() : reply.body,
      headers: reply.headers,
      bytes: reply.rawPayload,
    };
  }

  return clientThrough(send);
}

export function clientThrough(send: Send) {
  function calling(method: string) {
    return (path: string, body?: unknown, headers?: Headers) => send(method, `/api${path}`, body, headers);
  }

  const get = calling("GET");
  return {
    send,
    get,
    post: calling("POST"),
    put: calling("PUT"),
    patch: calling("PATCH"),
    delete: calling("DELETE"),
    read: (path: string) => bodyOf(get(path)),
    upload: (bytes: Buffer, field?: string) => send("POST", "/api/images", formWith(bytes, field)),
    /** The items of every page of a list. */
    async readAll(path: string) {
      const items = [];
      for (let cursor = ""; cursor !== null;) {
        const page = await bodyOf(get(`${path}${path.includes("?") ? "&" : "?"}cursor=${cursor}`));
        items.push(...page.items);
        cursor = page.nextCursor;
      }
      return items;
    },
  };
}

export function formWith(bytes: Buffer, field = "file") {
  const form = new FormData();
  form.set(field, new Blob([new Uint8Array(bytes)], { type: "image/jpeg" }), "photo.jpg");
  return form;
}

/** The body of a call that must succeed. */
export async function bodyOf(call: Promise<Answer>) {
  const { status, body } = await call;
  expect(status, JSON.stringify(body)).toBeLessThan(300);
  return body;
}

/** Like "204" or "409 already_voted". */
export async function outcome(call: Promise<Answer> | Answer) {
  const { status, body } = await call;
  return status < 400 ? String(status) : `${status} ${body.code}`;
}

/** Makes calls at the same moment, and counts how they ended. */
export async function race(count: number, call: (index: number) => Promise<Answer>) {
  const counts: Record<string, number> = {};
  for (const ending of await Promise.all(Array.from({ length: count }, (_, index) => outcome(call(index))))) {
    counts[ending] = (counts[ending] ?? 0) + 1;
  }
  return counts;
}

export function keyed(key: string) {
  return { "idempotency-key": key };
}

export function idsOf(items: { id: string }[]) {
  return items.map((item) => item.id);
}
