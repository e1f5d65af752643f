import { useRef, useState, type ReactElement, type TouchEvent } from "react";
import { ActivityIndicator, type RefreshControlProps } from "react-native";

import { colors } from "@/theme/tokens";

import { Box } from "./layout";

const PULL_DISTANCE = 80;
const FILL = { position: "relative", display: "flex", flexDirection: "column", flex: 1, minHeight: 0 } as const;

/** react-native-web's own control does nothing. A scroll view hands itself to this one as the child. */
export function PullToRefresh({ refreshing, onRefresh, children }: RefreshControlProps): ReactElement {
  const startY = useRef(Infinity);
  const [pulled, setPulled] = useState(false);

  function begin({ currentTarget, touches }: TouchEvent): void {
    const atTop = currentTarget.firstElementChild?.scrollTop === 0;
    startY.current = atTop ? (touches[0]?.clientY ?? Infinity) : Infinity;
  }

  function isFarEnough({ changedTouches }: TouchEvent): boolean {
    return (changedTouches[0]?.clientY ?? 0) - startY.current > PULL_DISTANCE;
  }

  function release(event: TouchEvent): void {
    if (isFarEnough(event)) onRefresh?.();
    setPulled(false);
  }

  return (
    <div style={FILL} onTouchStart={begin} onTouchMove={(event) => setPulled(isFarEnough(event))} onTouchEnd={release}>
      {children}
      {(pulled || refreshing) && (
        <Box
          aria-hidden
          position="absolute"
          top={12}
          alignSelf="center"
          padding={10}
          borderRadius="$pillCorner"
          backgroundColor="$violetBorder"
        >
          <ActivityIndicator color={colors.violet} />
        </Box>
      )}
    </div>
  );
}
