import { useMemo, useRef, type ComponentProps, type ReactElement } from "react";
import type { ScrollView, View } from "react-native";

import { Scroll } from "@/components/ui/native";
import { ScrollerContext, type Scroller } from "@/components/ui/scroller";

/** React Native's types leave these out. */
type MeasurableScroll = ScrollView & Pick<View, "getBoundingClientRect"> & { getInnerViewRef: () => View };

function distance(view: View, from: Pick<View, "getBoundingClientRect"> | null | undefined): number {
  return view.getBoundingClientRect().top - (from?.getBoundingClientRect().top ?? 0);
}

/** A `Scroll` that an `ArticleBody` inside it can move. */
export function BodyScroll(props: Omit<ComponentProps<typeof Scroll>, "ref">): ReactElement {
  const scroll = useRef<MeasurableScroll>(null);
  const scroller = useMemo<Scroller>(
    () => ({
      show: (view, above = 0) =>
        scroll.current?.scrollTo({ y: distance(view, scroll.current.getInnerViewRef()) - above, animated: false }),
      distanceTo: (view) => distance(view, scroll.current),
      height: () => scroll.current?.getBoundingClientRect().height ?? 0,
    }),
    [],
  );
  return (
    <ScrollerContext value={scroller}>
      <Scroll ref={scroll} {...props} />
    </ScrollerContext>
  );
}
