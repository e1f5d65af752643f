import { html } from "hono/html";
import type { HtmlEscapedString } from "hono/utils/html";

export { raw } from "hono/html";

/** HTML or XML that is safe to send. */
export type Markup = HtmlEscapedString;

export type Content = Markup | string | number | false | null | undefined | Content[];

/** Escapes every value that is not itself markup. Attributes need their quotes. */
export const markup = html as (strings: TemplateStringsArray, ...values: Content[]) => Markup;

/** Leaves out those that have no value. The names are ours, never a user's. */
export function attributes(values: Record<string, string | null | undefined>): Markup[] {
  return Object.entries(values).flatMap(([name, value]) => (value ? markup` ${name}="${value}"` : []));
}

/** XML 1.0 has no way to write these, not even as references. */
const NOT_IN_XML = /[^\t\n\r\x20-\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu;

export function xmlBytes(xml: Markup): Buffer {
  return Buffer.from(xml.replace(NOT_IN_XML, ""));
}

export const XML_START = markup`<?xml version="1.0" encoding="utf-8"?>\n`;
