import type { Field, Route } from "./described-routes";

/** Things that exist, so that a call gets past its look-ups. `user` is someone other than the caller. */
export type Known = Record<"article" | "comment" | "notification" | "report" | "user" | "username", string>;

export interface Call {
  method: string;
  path: string;
  headers: Record<string, string>;
  body?: string | Buffer;
}

function usualValue(route: Route, { name, schema }: Field, known: Known): unknown {
  if (schema.enum) return schema.enum[0];
  if (schema.type !== "string") return { integer: 1, number: 1, boolean: true, array: [] }[schema.type ?? ""] ?? null;
  if (name === "username") return known.username;
  if (name === "email") return "someone@example.org";
  if (!/^id$|Id$/.test(name)) return "some words";
  const about = name === "id" ? (/(\w+)\/\{id\}/.exec(route.path)?.[1] ?? "") : name.replace("target", "article");
  return Object.entries(known).find(([thing]) => about.startsWith(thing))?.[1] ?? known.user;
}

/** Unlike `encodeURIComponent`, it lets a lone surrogate through, as the bytes that a careless client would send. */
function inUrl(value: unknown): string {
  const parts = String(value).split(/(\p{Surrogate})/u);
  return parts.map((part, index) => (index % 2 ? "%ED%A0%80" : encodeURIComponent(part))).join("");
}

function formOf(values: [string, unknown][]): Buffer {
  const parts = values.flatMap(([name, value]) => [
    Buffer.from(`--edge\r\ncontent-disposition: form-data; name="${name}"; filename="a"\r\n\r\n`),
    Buffer.isBuffer(value) ? value : Buffer.from(String(value)),
    Buffer.from("\r\n"),
  ]);
  return Buffer.concat([...parts, Buffer.from("--edge--\r\n")]);
}

/** A bigint or a Buffer goes in as it reads, for JSON that `JSON.stringify` cannot write. */
function jsonOf(values: [string, unknown][]): string {
  const members = values.map(([name, value]) => {
    const isWritten = typeof value === "bigint" || Buffer.isBuffer(value);
    return `"${name}":${isWritten ? String(value) : JSON.stringify(value)}`;
  });
  return `{${members.join()}}`;
}

/** A call with these values, and usual ones in the other fields that it needs. */
export function callOf(route: Route, given: Record<string, unknown>, known: Known): Call {
  function valuesIn(place: Field["in"]): [string, unknown][] {
    return route.fields
      .filter((field) => field.in === place && (field.required || field.name in given))
      .map((field) => [field.name, field.name in given ? given[field.name] : usualValue(route, field, known)]);
  }
  const path = valuesIn("path").reduce((text, [name, value]) => text.replace(`{${name}}`, inUrl(value)), route.path);
  const query = valuesIn("query").map(([name, value]) => `${name}=${inUrl(value)}`);
  const headers = Object.fromEntries(valuesIn("header").map(([name, value]) => [name, inUrl(value)]));
  const call = { method: route.method, path: `/api${path}?${query.join("&")}`, headers };
  if (!route.fields.some((field) => field.in === "body")) return call;
  headers["content-type"] = route.isForm ? "multipart/form-data; boundary=edge" : "application/json";
  return { ...call, body: (route.isForm ? formOf : jsonOf)(valuesIn("body")) };
}
