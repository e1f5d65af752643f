import { Fragment, type ReactNode } from "react";
import { View, type ViewProps, type ViewStyle } from "react-native";
import type { ASTNode, RenderFunction, RenderRules } from "react-native-markdown-display";

import { articleStyles as styles } from "./article-styles";
import { CodeBlock } from "./code-block";
import { listMarker, TaskBox } from "./list-marker";
import { laidOutFrom } from "./nodes";
import type { Places } from "./places";
import { Cell, Table } from "./table";

function box(node: ASTNode, style: ViewStyle, children: ReactNode, role?: ViewProps["role"]): ReactNode {
  return (
    <View key={node.key} role={role} {...laidOutFrom(node.attributes.dir, style)}>
      {children}
    </View>
  );
}

const through: RenderFunction = (node, children) => <Fragment key={node.key}>{children}</Fragment>;

const list: RenderFunction = (node, children) => box(node, styles.list, children, "list");

const code: RenderFunction = (node: ASTNode & { sourceInfo?: string }) => (
  <CodeBlock key={node.key} code={node.content.replace(/\n$/, "")} fenceInfo={node.sourceInfo ?? ""} />
);

const cell: RenderFunction = (node, children) => (
  <Cell key={node.key} node={node}>
    {children}
  </Cell>
);

export function blockRules(places: Places): RenderRules {
  return {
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
      const { id } = node.attributes;
      const footnote = id && { ref: places.refFor([[id]]), collapsable: false };
      return (
        <View key={node.key} role="listitem" style={styles.item} {...footnote}>
          {listMarker(node, parent)}
          {node.attributes["data-task"] && <TaskBox item={node} />}
          <View style={styles.itemContent}>{children}</View>
        </View>
      );
    },
    fence: code,
    code_block: code,
    table: (node, children) => (
      <Table key={node.key} node={node}>
        {children}
      </Table>
    ),
    thead: through,
    tbody: through,
    // A row keeps its table's direction, whatever its first cell says.
    tr: (node, children, [group]) => (
      <View key={node.key} role="row" style={group?.type === "thead" ? styles.headRow : styles.tableRow}>
        {children}
      </View>
    ),
    th: cell,
    td: cell,
  };
}
