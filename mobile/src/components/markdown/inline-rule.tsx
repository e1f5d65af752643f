import type { Picture } from "@tenvotes/contract";
import { findPicture } from "@tenvotes/contract/markdown";
import type { ReactNode } from "react";
import { Text } from "react-native";
import type { ASTNode, RenderFunction } from "react-native-markdown-display";

import { directionMark } from "@/components/ui/text-direction";

import { ArticlePicture } from "./article-picture";
import { directionIn, textOf } from "./nodes";
import type { Place, Places } from "./places";
import { runProps } from "./run-props";

function idsIn(node: ASTNode): string[] {
  return node.attributes.id ? [node.attributes.id] : node.children.flatMap(idsIn);
}

/** A phone cannot measure a word, so a footnote's reference is placed by the share of the text before it. */
function referencesIn(nodes: ASTNode[]): Place[] {
  if (!nodes.some((node) => idsIn(node).length > 0)) return [];
  let length = 0;
  const found = nodes.flatMap((node) => {
    length += textOf(node).length;
    return idsIn(node).map((id) => ({ id, before: length }));
  });
  return found.map(({ id, before }) => [id, before / length]);
}

/** The Enter before or after a picture would otherwise be an empty line. */
function withoutOuterBreaks(run: ReactNode[]): ReactNode[] {
  const words = run.map((child) => Boolean(typeof child === "string" ? child.trim() : child));
  return run.slice(words.indexOf(true), words.lastIndexOf(true) + 1);
}

/** A picture cannot stand inside a Text on a phone, so it ends one run of text and the next begins after it. */
export function inlineRule(pictures: readonly Picture[], places: Places): RenderFunction {
  function picturesIn(node: ASTNode): ReactNode[] {
    if (node.type !== "image") return node.children.flatMap(picturesIn);
    const picture = findPicture(pictures, node.attributes.src);
    return picture ? [<ArticlePicture key={node.key} picture={picture} alt={textOf(node).trim()} />] : [];
  }

  return function renderInline(node, children, parents) {
    const direction = directionIn(parents);
    const headingId = parents[0]?.attributes.id;
    let heading: Place[] = headingId ? [[headingId]] : [];
    const parts: ReactNode[] = [];
    let start = 0;
    function endRun(end: number): void {
      const run = withoutOuterBreaks(children.slice(start, end));
      if (run.length > 0) {
        const ref = places.refFor([...heading, ...referencesIn(node.children.slice(start, end))]);
        parts.push(
          <Text key={start} ref={ref} selectable {...runProps(parents[0], direction)}>
            {directionMark(direction)}
            {run}
          </Text>,
        );
        heading = [];
      }
      start = end;
    }
    node.children.forEach((child, index) => {
      const found = picturesIn(child);
      if (found.length === 0) return;
      endRun(index + 1);
      parts.push(...found);
    });
    endRun(children.length);
    return parts;
  };
}
