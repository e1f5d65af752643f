import { idInFragment, type Picture } from "@tenvotes/contract";
import { useContext, useEffect, useLayoutEffect, useMemo, useRef, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AstRenderer } from "react-native-markdown-display";

import { Button } from "@/components/ui/button";
import { ScrollerContext } from "@/components/ui/scroller";

import { articleStyles as styles } from "./article-styles";
import { positionIn, showBlock, type BlockViews, type Position } from "./block-positions";
import { blockRules } from "./block-rules";
import { BlockView } from "./block-view";
import { ArticleCode } from "./code-block";
import { inlineRule } from "./inline-rule";
import { createPlaces } from "./places";
import { textRules } from "./text-rules";
import { useDrawnBlocks, type Destination } from "./use-drawn-blocks";
import { useScrollRest } from "./use-scroll-rest";

interface ArticleBodyProps {
  body: string;
  /** The uploads that the body may show. Keep the array the same between renders. */
  pictures: readonly Picture[];
  /** Stops after the first screen until the reader asks for more, so that what lies below is reached at once. */
  startFolded?: boolean;
  /** Called once the body has its full height, folded or whole. */
  onComplete?: () => void;
  /** A saved place, or the fragment of the address without its `#`, which names a heading or footnote. */
  openAt?: Destination;
  /** Called when scrolling has stopped, unless the body is folded. */
  onRest?: (position: Position) => void;
}

/** Links to headings and footnotes move the nearest `ScrollerContext`. */
export function ArticleBody({
  body,
  pictures,
  startFolded = false,
  onComplete,
  openAt,
  onRest,
}: ArticleBodyProps): ReactElement {
  const { t } = useTranslation();
  const scroller = useContext(ScrollerContext);
  const [places] = useState(createPlaces);
  const [views] = useState((): BlockViews => new Map());
  const position = useRef<Position>("start");
  const { blocks, shown, allShown, skippable, folded, unfold, goTo } = useDrawnBlocks(body, {
    startFolded,
    openAt: typeof openAt === "string" ? idInFragment(openAt) : openAt,
    onReached(found, beforePaint) {
      if (!found || !scroller) return onRest?.("start");
      if (typeof found !== "string") position.current = found;
      const move = (): void =>
        typeof found === "string" ? places.show(found, scroller) : showBlock(found, views, scroller);
      if (beforePaint && scroller.moveUnseen) scroller.moveUnseen(move);
      else move();
    },
  });
  const renderer = useMemo(
    () =>
      new AstRenderer(
        { ...blockRules(places), ...textRules(pictures, goTo), inline: inlineRule(pictures, places) },
        {},
      ),
    [pictures, places, goTo],
  );

  useEffect(() => {
    if (folded || allShown) onComplete?.();
  }, [allShown, folded, onComplete]);

  useScrollRest(scroller, () => {
    if (folded || !scroller) return;
    position.current = positionIn(blocks, allShown, views, scroller);
    onRest?.(position.current);
  });

  // An edit may arrive after the stored copy was drawn. The reader stays at their paragraph.
  const drawnBody = useRef(body);
  useLayoutEffect(() => {
    if (drawnBody.current !== body && typeof position.current !== "string") goTo(position.current, true);
    drawnBody.current = body;
  }, [body, goTo]);

  return (
    <ArticleCode blocks={blocks}>
      <View style={[styles.blocks, skippable && styles.skippedOffScreen]}>
        {blocks.slice(0, shown).map((block, index) => (
          <BlockView key={index} block={block} index={index} views={views} renderer={renderer} pictures={pictures} />
        ))}
        {folded && <Button icon="chevron-down" label={t("article.unfold")} onPress={unfold} />}
      </View>
    </ArticleCode>
  );
}
