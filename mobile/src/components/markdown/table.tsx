import { createContext, useContext, useMemo, type ReactElement, type ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import type { ASTNode } from "react-native-markdown-display";

import { columnWidths } from "@/markdown/column-widths";
import { sizes } from "@/theme/tokens";

import { METRICS, articleStyles as styles } from "./article-styles";
import { laidOutFrom, textOf } from "./nodes";
import { Sideways } from "./sideways";

const WidthsContext = createContext<number[]>([]);

interface NodeProps {
  node: ASTNode;
  children: ReactNode;
}

export function Table({ node, children }: NodeProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const widths = useMemo(() => {
    const rows = node.children.flatMap((group) => group.children).map((row) => row.children.map(textOf));
    return columnWidths(rows, {
      width: Math.min(width, sizes.column) - 2 * (sizes.gutter + 1),
      fontSize: METRICS.cellFont * fontScale,
      padding: 2 * METRICS.cellPadding,
    });
  }, [node, width, fontScale]);
  return (
    <Sideways direction={node.attributes.dir}>
      <View role="table" {...laidOutFrom(node.attributes.dir, styles.table)}>
        <WidthsContext value={widths}>{children}</WidthsContext>
      </View>
    </Sideways>
  );
}

export function Cell({ node, children }: NodeProps): ReactElement {
  const width = useContext(WidthsContext)[node.index];
  return (
    <View role={node.type === "th" ? "columnheader" : "cell"} style={[styles.cell, { width }]}>
      {children}
    </View>
  );
}
