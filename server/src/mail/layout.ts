import type { Language } from "@tenvotes/contract";
import { articleParser } from "@tenvotes/contract/markdown";

const { escapeHtml } = articleParser.utils;

export type Paragraph = string | { quote: string } | { label: string; url: string };

function asText(paragraph: Paragraph): string {
  if (typeof paragraph === "string") return paragraph;
  return "quote" in paragraph ? `> ${paragraph.quote}` : `${paragraph.label}:\n${paragraph.url}`;
}

function asHtml(paragraph: Paragraph): string {
  if (typeof paragraph === "string") return `<p>${escapeHtml(paragraph)}</p>`;
  if ("quote" in paragraph) return `<blockquote>${escapeHtml(paragraph.quote)}</blockquote>`;
  return `<p><a href="${escapeHtml(paragraph.url)}">${escapeHtml(paragraph.label)}</a></p>`;
}

/** The same words as text and as plain HTML, with no styles and nothing to load. */
export function layOut(language: Language, paragraphs: Paragraph[]): { text: string; html: string } {
  return {
    text: `${paragraphs.map(asText).join("\n\n")}\n`,
    html: `<!doctype html>\n<html lang="${language}"><body>\n${paragraphs.map(asHtml).join("\n")}\n</body></html>\n`,
  };
}
