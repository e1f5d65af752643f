import { clike } from "@codemirror/legacy-modes/mode/clike";
import type { StringStream } from "@codemirror/streamparser";

function words(list: string): Record<string, true> {
  return Object.fromEntries(list.split(/\s+/).map((word) => [word, true]));
}

/** The library has no mode for PHP, but builds one for any language that looks like C. */
export const php = clike({
  name: "php",
  keywords: words(`abstract and array as break case catch class clone const continue declare default do echo else elseif
    enum extends final finally fn for foreach function global if implements include instanceof interface match namespace
    new or print private protected public readonly require require_once return static switch throw trait try use while
    yield`),
  types: words("bool callable float int iterable mixed never object parent self string void"),
  atoms: words("true false null TRUE FALSE NULL"),
  multiLineStrings: true,
  hooks: {
    $: (stream: StringStream) => stream.eatWhile(/\w/) && "property",
    "#": (stream: StringStream) => stream.match(/^.*/) && "comment",
    "<": (stream: StringStream) => (stream.match("?php") ? "meta" : false),
  },
});
