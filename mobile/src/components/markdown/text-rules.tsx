import type { Picture } from "@tenvotes/contract";
import { findPicture } from "@tenvotes/contract/markdown";
import type { ReactNode } from "react";
import { Text, type StyleProp, type TextProps, type TextStyle } from "react-native";
import { hasParents, type ASTNode, type RenderRules } from "react-native-markdown-display";

import { linkProps } from "@/components/ui/link-props";
import { i18n } from "@/i18n";

import { articleStyles as styles } from "./article-styles";
import { textOf } from "./nodes";

/** Keeps a footnote's mark on the line of the word before it. */
const WORD_JOINER = "\u2060";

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

function footnoteLabel(link: ASTNode): string {
  if (link.attributes.role === "doc-backlink") return i18n.t("article.backToText");
  return i18n.t("article.footnote", { number: textOf(link).slice(1, -1) });
}

/** Only `pictures`, which are uploads to our server, are loaded. Any other image is a link: it could be a tracker. */
export function textRules(pictures: readonly Picture[], goTo: (id: string) => void): RenderRules {
  return {
    text: (node) => node.content,
    text_special: (node) => node.content,
    softbreak: textOf,
    hardbreak: textOf,
    strong: (node, children, parents) =>
      span(node, hasParents(parents, "em") ? styles.boldItalic : styles.bold, children),
    em: (node, children, parents) => span(node, isBold(parents) ? styles.boldItalic : styles.italic, children),
    s: (node, children) => span(node, styles.struck, children),
    code_inline: (node) => span(node, styles.inlineCode, node.content),
    link(node, children) {
      const { href, role } = node.attributes;
      const props = linkProps(href, goTo);
      if (!props) return span(node, null, children);
      if (role)
        return span(node, styles.footnoteLink, [WORD_JOINER, ...children], {
          ...props,
          "aria-label": footnoteLabel(node),
        });
      return span(node, styles.link, children.some(Boolean) ? children : href, props);
    },
    image(node, _children, parents) {
      const { src } = node.attributes;
      if (findPicture(pictures, src)) return null;
      const props = linkProps(src);
      const label = textOf(node) || (props ? src : i18n.t("article.picture"));
      return props && !hasParents(parents, "link") ? span(node, styles.link, label, props) : label;
    },
  };
}
