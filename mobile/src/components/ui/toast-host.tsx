import { useFocusEffect, useIsFocused } from "expo-router";
import type { ReactElement, ReactNode } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { sizes } from "@/theme/tokens";
import { observable, useObservable } from "@/utils/observable";
import { toasts } from "@/utils/toasts";

import { Column } from "./layout";
import { ToastCard } from "./toast-card";

const inlineHosts = observable(0);

function countInlineHost(): () => void {
  inlineHosts.set(inlineHosts.get() + 1);
  return () => inlineHosts.set(inlineHosts.get() - 1);
}

function ToastCards(): ReactNode {
  return useObservable(toasts).map((toast) => <ToastCard key={toast.id} toast={toast} />);
}

/** For a screen with no room to spare: while it is in front, toasts stand here in its layout, and cover nothing. */
export function InlineToasts(): ReactNode {
  useFocusEffect(countInlineHost);
  return useIsFocused() && <ToastCards />;
}

/** Toasts hang under the top bar, so that they never cover the way back. */
export function ToastHost(): ReactElement | null {
  const { top } = useSafeAreaInsets();
  if (useObservable(inlineHosts) > 0) return null;
  return (
    <Column
      position="absolute"
      top={top + sizes.topBar + 8}
      maxWidth={480}
      gap={8}
      paddingHorizontal="$gutter"
      pointerEvents="box-none"
    >
      <ToastCards />
    </Column>
  );
}
