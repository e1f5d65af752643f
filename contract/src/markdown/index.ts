export * from "./blocks";
export * from "./code-languages";
export * from "./parser";
export * from "./pictures";
export * from "./plain-text";
export { HEAVIEST_ARTICLE, HEAVIEST_BLOCK } from "./weight";
export { UNPARSED_REST } from "./bounds";
export { inlineText, type Token } from "./tokens";
