import { mayHaveMarkup } from "../signs";
import { type Context, reportMarkup } from "./context";
import { dedentElements } from "./dedent";
import { isHtmlElement } from "./element-names";
import { convertExtensions } from "./extensions";
import { findTags } from "./find-tags";
import { redirectHeadingLinks } from "./heading-links";
import { convertHtml } from "./html";
import { convertHtmlFootnotes } from "./html-footnotes";
import { convertInnerHtml } from "./inner-html";
import { layOut } from "./lay-out";
import { Mask, RESERVED, TABLE_ROW } from "./mask";
import { convertComponents, removeImports } from "./mdx";
import { protectCode } from "./protect-code";
import { convertRawSections } from "./raw-sections";
import { convertTemplateTags } from "./template-tags";
import { fillInValues } from "./template-values";

/** Each step sees no code. Templates and components become HTML, so that markdown is written in one place. */
const STEPS = [
  protectCode,
  convertRawSections,
  convertInnerHtml,
  fillInValues,
  redirectHeadingLinks,
  convertTemplateTags,
  removeImports,
  convertComponents,
  convertExtensions,
  convertHtmlFootnotes,
  convertHtml,
];

/** What is never prose: markup that was not closed, and unknown tags with values. */
const UNCONVERTED = /(?:<!--|\{%|\{\{[<%]|<[a-z][\w.-]* [\w-]+=["'{])[^\n\uFDD0-\uFDD7]{0,60}/gi;

/** Converts HTML, template tags and MDX to plain markdown. */
export function convertMarkup(body: string, source: Pick<Context, "report" | "frontMatter" | "generated">): string {
  if (!mayHaveMarkup(body) || RESERVED.test(body)) return body;
  const mask = new Mask();
  const hasHtml = findTags(body).some(({ name }) => isHtmlElement(name.toLowerCase()));
  const context = { ...source, mask, hasHtml, imports: new Map<string, string>() };
  const before = source.report.total();
  const converted = STEPS.reduce((text, step) => step(text, context), dedentElements(body));
  for (const [left] of converted.matchAll(UNCONVERTED)) reportMarkup(context, "kept_markup", left);
  if (source.report.total() === before) return body;
  return mask.restore(layOut(converted, mask)).replaceAll(TABLE_ROW, "");
}
