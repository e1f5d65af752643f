import { isOpenableLink, type Picture } from "@tenvotes/contract";
import type { ReactNode } from "react";
import { Text, type StyleProp, type TextProps, type TextStyle } from "react-native";
import { hasParents, type ASTNode, type RenderRules } from "react-native-markdown-display";

import { outsideLinkProps } from "@/components/ui/outside-link";
import { i18n } from "@/i18n";

import { ArticlePicture } from "./article-picture";
import { articleStyles as styles } from "./article-styles";

export function plainText(node: ASTNode): string {
  return node.children.length > 0 ? node.children.map(plainText).join("") : node.content;
}

function isBold(parents: ASTNode[]): boolean {
  return parents.some(({ type }) => type === "strong" || type === "th" || type.startsWith("heading"));
}

function span(node: ASTNode, style: StyleProp<TextStyle>, children: ReactNode, props?: TextProps): ReactNode {
  return (
    <Text key={node.key} style={style} {...props}>
      {children}
    </Text>
  );
}

/** How a run of text looks in the block that holds it. */
function runProps(holder: ASTNode | undefined): TextProps {
  if (holder?.type === "th" || holder?.type === "td") {
    const textAlign = holder.attributes.style?.replace("text-align:", "");
    return { style: [styles.text, styles.cellText, holder.type === "th" && styles.bold, { textAlign }] };
  }
  if (!holder?.type.startsWith("heading")) return { style: styles.text };
  const level = Number(holder.type.slice(-1));
  const size = [styles.heading1, styles.heading2, styles.heading3][level - 1];
  const heading = { role: "heading", "aria-level": Math.min(level + 1, 6) } as const;
  return { ...heading, style: [styles.text, styles.heading, size] };
}

/** Only `pictures`, which are uploads to our server, are loaded. Any other image is a link: it could be a tracker. */
export function textRules(pictures: readonly Picture[]): RenderRules {
  function pictureOf(node: ASTNode): Picture | undefined {
    return node.type === "image" ? pictures.find(({ displayUrl }) => displayUrl === node.attributes.src) : undefined;
  }

  function picturesIn(node: ASTNode): ReactNode[] {
    const picture = pictureOf(node);
    if (picture) return [<ArticlePicture key={node.key} picture={picture} alt={plainText(node).trim()} />];
    return node.children.flatMap(picturesIn);
  }

  return {
    // A picture cannot stand inside a Text on a phone, so it ends one run of text and the next begins after it.
    inline(node, children, parents) {
      const parts: ReactNode[] = [];
      let runStart = 0;
      function endRun(end: number): void {
        const hasText = children
          .slice(runStart, end)
          .some((child) => (typeof child === "string" ? child.trim() : child));
        if (hasText) {
          parts.push(
            <Text key={runStart} selectable {...runProps(parents[0])}>
              {children.slice(runStart, end)}
            </Text>,
          );
        }
        runStart = end;
      }
      node.children.forEach((child, index) => {
        const found = picturesIn(child);
        if (found.length === 0) return;
        endRun(index + 1);
        parts.push(...found);
      });
      endRun(children.length);
      return parts;
    },
    text: (node) => node.content,
    text_special: (node) => node.content,
    softbreak: () => " ",
    hardbreak: () => "\n",
    strong: (node, children, parents) =>
      span(node, hasParents(parents, "em") ? styles.boldItalic : styles.bold, children),
    em: (node, children, parents) => span(node, isBold(parents) ? styles.boldItalic : styles.italic, children),
    s: (node, children) => span(node, styles.struck, children),
    code_inline: (node) => span(node, styles.inlineCode, node.content),
    link(node, children) {
      const props = outsideLinkProps(node.attributes.href);
      if (!props) return span(node, null, children);
      return span(node, styles.link, children.some(Boolean) ? children : node.attributes.href, props);
    },
    image(node, _children, parents) {
      if (pictureOf(node)) return null;
      const { src } = node.attributes;
      const label = plainText(node) || (isOpenableLink(src) ? src : i18n.t("article.picture"));
      const props = hasParents(parents, "link") ? null : outsideLinkProps(src);
      return props ? span(node, styles.link, label, props) : label;
    },
  };
}
