import type { ReactElement } from "react";
import { Text, useWindowDimensions, View } from "react-native";
import type { ASTNode } from "react-native-markdown-display";

import { Icon } from "@/components/ui/icon";
import { directionMark } from "@/components/ui/text-direction";

import { METRICS, articleStyles as styles } from "./article-styles";
import { textOf } from "./nodes";

/** It shows the author's mark, and cannot be changed by a reader. */
export function TaskBox({ item }: { item: ASTNode }): ReactElement {
  const done = item.attributes["data-task"] === "done";
  const { fontScale } = useWindowDimensions();
  const marginTop = (METRICS.line * fontScale - METRICS.taskBox) / 2;
  return (
    <View
      accessible
      role="checkbox"
      aria-checked={done}
      aria-disabled
      aria-label={textOf(item.children[0] ?? item)}
      style={[styles.taskBox, done && styles.doneBox, { marginTop }]}
    >
      {done && <Icon name="checkmark" size={16} color="heading" />}
    </View>
  );
}

/** A number or a bullet. A task's box stands for its bullet. */
export function listMarker(item: ASTNode, list: ASTNode | undefined): ReactElement | null {
  const numbered = list?.type === "ordered_list";
  if (!numbered && item.attributes["data-task"]) return null;
  return (
    <Text style={[styles.text, styles.marker]} {...{ dir: list?.attributes.dir }}>
      {numbered
        ? `${directionMark(list.attributes.dir) ?? ""}${Number(list.attributes.start ?? 1) + item.index}.`
        : "•"}
    </Text>
  );
}
