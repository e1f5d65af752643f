import { lazy, type ComponentProps, type ComponentType, type PropsWithChildren } from "react";

import { Dialog } from "../dialog";
import type * as Gestures from "./parts";

type Parts = typeof Gestures;

/**
 * The gesture and animation libraries are a quarter of the app's script, and no first screen needs them. If they cannot
 * be fetched, `offline` stands in.
 */
function onDemand<Name extends keyof Parts>(
  name: Name,
  offline: ComponentType<ComponentProps<Parts[Name]>>,
): ComponentType<ComponentProps<Parts[Name]>> {
  return lazy(() =>
    import("./parts").then(
      (parts) => ({ default: parts[name] as typeof offline }),
      () => ({ default: offline }),
    ),
  );
}

export const BottomSheet = onDemand("BottomSheet", Dialog);
export const SwipeToRemove = onDemand("SwipeToRemove", ({ children }: PropsWithChildren) => children);
