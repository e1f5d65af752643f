import type { Language, Picture } from "@tenvotes/contract";
import type { Highlighter } from "@tenvotes/contract/highlight";

/** What drawing one article's text depends on. */
export interface TextContext {
  pictures: readonly Picture[];
  language: Language;
  publicUrl: string;
  /** The start of the community's own addresses: empty on a page, `publicUrl` in a feed. */
  origin: string;
  /** Likewise, of a link to a heading or footnote. */
  articleUrl: string;
  /** A feed has no style sheet, so its code stays plain. */
  highlight?: Highlighter;
}
