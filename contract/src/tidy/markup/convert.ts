import type { Context } from "./context";
import { dedentElements } from "./dedent";
import { convertExtensions } from "./extensions";
import { convertHtml } from "./html";
import { layOut } from "./lay-out";
import { Mask, RESERVED, TABLE_ROW } from "./mask";
import { convertComponents, removeImports } from "./mdx";
import { protectCode } from "./protect-code";
import { convertTemplateTags } from "./template-tags";
import { fillInValues } from "./template-values";
import { convertRawSections } from "./verbatim";

/** Each step sees no code. Templates and components become HTML, so that markdown is written in one place. */
const STEPS = [
  protectCode,
  convertRawSections,
  fillInValues,
  convertTemplateTags,
  removeImports,
  convertComponents,
  convertExtensions,
  convertHtml,
];

/** Converts HTML, template tags and MDX to plain markdown. */
export function convertMarkup(body: string, source: Pick<Context, "report" | "frontMatter" | "generated">): string {
  if (RESERVED.test(body)) return body;
  const mask = new Mask();
  const context = { ...source, mask, imports: new Map<string, string>() };
  const before = source.report.total();
  const converted = STEPS.reduce((text, step) => step(text, context), dedentElements(body));
  if (source.report.total() === before) return body;
  return mask.restore(layOut(converted, mask)).replaceAll(TABLE_ROW, "");
}
