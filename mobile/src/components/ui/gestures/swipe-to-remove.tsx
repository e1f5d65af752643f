import { useRef, useState, type ReactElement, type ReactNode, type SyntheticEvent } from "react";
import { Platform } from "react-native";
import Swipeable, { type SwipeableMethods } from "react-native-gesture-handler/ReanimatedSwipeable";

import { Icon } from "../icon";
import { Box } from "../layout";

const SWIPE_DISTANCE = 96;
/** A mouse that lets go after a swipe would otherwise also press the row. */
const SWALLOW_CLICK = Platform.OS === "web" && { onClickCapture: (event: SyntheticEvent) => event.stopPropagation() };

function renderBackdrop(): ReactElement {
  return (
    <Box
      flex={1}
      paddingRight={24}
      alignItems="flex-end"
      justifyContent="center"
      borderRadius="$cardCorner"
      backgroundColor="$dangerTint"
    >
      <Icon name="trash-outline" size={26} color="danger" />
    </Box>
  );
}

interface SwipeToRemoveProps {
  /** If the row is still there afterwards, it slides back. */
  onRemove: () => Promise<void>;
  children: ReactNode;
}

export function SwipeToRemove({ onRemove, children }: SwipeToRemoveProps): ReactElement {
  const row = useRef<SwipeableMethods>(null);
  const [swiping, setSwiping] = useState(false);
  return (
    <Swipeable
      ref={row}
      rightThreshold={SWIPE_DISTANCE}
      renderRightActions={renderBackdrop}
      onSwipeableOpenStartDrag={() => setSwiping(true)}
      onSwipeableClose={() => setSwiping(false)}
      onSwipeableOpen={() => void onRemove().then(() => row.current?.close())}
    >
      <Box {...(swiping && SWALLOW_CLICK)}>{children}</Box>
    </Swipeable>
  );
}
