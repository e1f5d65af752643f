import type { Direction } from "@tenvotes/contract";
import type { ReactElement, ReactNode } from "react";
import { Platform, ScrollView } from "react-native";

import { articleStyles as styles } from "./article-styles";
import { laidOutFrom } from "./nodes";

/** A panel that scrolls sideways. On a phone it starts from the left, since its offsets follow the whole app's direction. */
export function Sideways({
  direction = "ltr",
  children,
}: {
  direction?: Direction;
  children: ReactNode;
}): ReactElement {
  return (
    <ScrollView
      horizontal
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.table}
      {...laidOutFrom(Platform.OS === "web" ? direction : "ltr", styles.sideways)}
    >
      {children}
    </ScrollView>
  );
}
