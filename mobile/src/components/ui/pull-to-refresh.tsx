import type { ReactElement } from "react";
import { RefreshControl, type RefreshControlProps } from "react-native";

import { colors } from "@/theme/tokens";

export function PullToRefresh(props: RefreshControlProps): ReactElement {
  return (
    <RefreshControl
      tintColor={colors.violet}
      colors={[colors.violet]}
      progressBackgroundColor={colors.card}
      {...props}
    />
  );
}
