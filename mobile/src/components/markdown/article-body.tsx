import { idInFragment, type Picture } from "@tenvotes/contract";
import { useCallback, useContext, useEffect, useMemo, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AstRenderer } from "react-native-markdown-display";

import { Button } from "@/components/ui/button";
import { ScrollerContext } from "@/components/ui/scroller";
import { OPENING_LENGTH } from "@/markdown/steps";

import { articleStyles as styles } from "./article-styles";
import { blockRules } from "./block-rules";
import { BlockView } from "./block-view";
import { ArticleCode } from "./code-block";
import { inlineRule } from "./inline-rule";
import { createPlaces } from "./places";
import { textRules } from "./text-rules";
import { useDrawnBlocks } from "./use-drawn-blocks";

interface ArticleBodyProps {
  body: string;
  /** The uploads that the body may show. Keep the array the same between renders. */
  pictures: readonly Picture[];
  /** Stops after the first screen until the reader asks for more, so that what lies below is reached at once. */
  startFolded?: boolean;
  /** Called once the body has its full height, folded or whole. */
  onComplete?: () => void;
  /** The fragment of the address, without its `#`: the heading or footnote to open at. */
  openAt?: string;
}

/** Links to headings and footnotes move the nearest `ScrollerContext`. */
export function ArticleBody({
  body,
  pictures,
  startFolded = false,
  onComplete,
  openAt,
}: ArticleBodyProps): ReactElement {
  const { t } = useTranslation();
  const scroller = useContext(ScrollerContext);
  const [places] = useState(createPlaces);
  const { blocks, shown, allShown, folded, unfold, goTo } = useDrawnBlocks(body, {
    startFolded,
    openAt: openAt && idInFragment(openAt),
    onReached: useCallback((id: string) => places.show(id, scroller), [places, scroller]),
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

  return (
    <ArticleCode blocks={blocks}>
      <View style={[styles.blocks, allShown && body.length > OPENING_LENGTH && styles.skippedOffScreen]}>
        {blocks.slice(0, shown).map((block, index) => (
          <BlockView key={index} block={block} renderer={renderer} pictures={pictures} />
        ))}
        {folded && <Button icon="chevron-down" label={t("article.unfold")} onPress={unfold} />}
      </View>
    </ArticleCode>
  );
}
