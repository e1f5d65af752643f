import { Fragment, type ReactNode } from "react";
import { ScrollView, Text, View, type StyleProp, type ViewProps, type ViewStyle } from "react-native";
import type { ASTNode, RenderFunction, RenderRules } from "react-native-markdown-display";

import { articleStyles as styles } from "./article-styles";
import { plainText } from "./text-rules";

const COLUMN = { narrowest: 64, widest: 260, perCharacter: 9.5, padding: 28 };

const columnWidths = new WeakMap<ASTNode, number[]>();

/** Rows are laid out one by one, so the columns get their widths from their longest texts beforehand. */
function widthsOf(table: ASTNode): number[] {
  const known = columnWidths.get(table);
  if (known) return known;
  const widths: number[] = [];
  for (const row of table.children.flatMap((group) => group.children)) {
    row.children.forEach((cell, column) => {
      const wanted = plainText(cell).length * COLUMN.perCharacter + COLUMN.padding;
      widths[column] = Math.max(widths[column] ?? COLUMN.narrowest, Math.min(wanted, COLUMN.widest));
    });
  }
  columnWidths.set(table, widths);
  return widths;
}

function box(node: ASTNode, style: StyleProp<ViewStyle>, children: ReactNode, role?: ViewProps["role"]): ReactNode {
  return (
    <View key={node.key} role={role} style={style}>
      {children}
    </View>
  );
}

function sideways(node: ASTNode, content: ReactNode): ReactNode {
  return (
    <ScrollView key={node.key} horizontal tabIndex={0} style={styles.sideways} contentContainerStyle={styles.table}>
      {content}
    </ScrollView>
  );
}

const through: RenderFunction = (node, children) => <Fragment key={node.key}>{children}</Fragment>;

const list: RenderFunction = (node, children) => box(node, styles.list, children, "list");

const code: RenderFunction = (node) =>
  sideways(
    node,
    <Text selectable style={styles.code}>
      {node.content.replace(/\n$/, "")}
    </Text>,
  );

const cell: RenderFunction = (node, children, [, , table]) => {
  const width = table && widthsOf(table)[node.index];
  return box(node, [styles.cell, { width }], children, node.type === "th" ? "columnheader" : "cell");
};

export const blockRules: RenderRules = {
  body: through,
  paragraph: through,
  heading1: through,
  heading2: through,
  heading3: through,
  heading4: through,
  heading5: through,
  heading6: through,
  blockquote: (node, children) => box(node, styles.quote, children),
  hr: (node) => box(node, styles.rule, null, "separator"),
  bullet_list: list,
  ordered_list: list,
  list_item(node, children, [parent]) {
    const marker = parent?.type === "ordered_list" ? `${Number(parent.attributes.start ?? 1) + node.index}.` : "•";
    return (
      <View key={node.key} role="listitem" style={styles.item}>
        <Text style={[styles.text, styles.marker]}>{marker}</Text>
        <View style={styles.itemContent}>{children}</View>
      </View>
    );
  },
  fence: code,
  code_block: code,
  table: (node, children) => sideways(node, box(node, styles.table, children, "table")),
  thead: through,
  tbody: through,
  tr: (node, children, [group]) =>
    box(node, group?.type === "thead" ? styles.headRow : styles.tableRow, children, "row"),
  th: cell,
  td: cell,
};
