import type { FrontMatter } from "@tenvotes/contract/tidy";

import type { Exported } from "../../export/format";

/** A file that is to become an article. Its links and pictures are still as the blog wrote them. */
export interface Post {
  path: string;
  frontMatter: FrontMatter;
  title: string;
  body: string;
  tags: string[];
  createdAt: number;
  editedAt: number | null;
  /** Digests by which a later run knows it. */
  traits: string[];
  /** What was changed, for the report. */
  notes: string[];
  exported?: Exported["tenvotes"];
}
