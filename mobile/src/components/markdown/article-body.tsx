import type { Picture } from "@tenvotes/contract";
import { memo, useEffect, useMemo, useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Text, View } from "react-native";
import { AstRenderer, tokensToAST } from "react-native-markdown-display";

import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { OPENING_LENGTH, openingBlocks, showMoreBlocks, splitIntoBlocks, type Block } from "@/markdown/blocks";

import { articleStyles as styles } from "./article-styles";
import { blockRules } from "./block-rules";
import { textRules } from "./text-rules";

const FIRST_SCREEN_WEIGHT = 12;
const STEP_WEIGHT = 50;

/** Gives the function that calls it off. */
function afterPaint(work: () => void): () => void {
  let pause: ReturnType<typeof setTimeout> | undefined;
  const frame = requestAnimationFrame(() => (pause = setTimeout(work)));
  return () => {
    cancelAnimationFrame(frame);
    clearTimeout(pause);
  };
}

function AsTyped({ source }: { source: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Notice tone="info" text={t("article.tooComplex")} />
      <Text selectable style={styles.text}>
        {source}
      </Text>
    </>
  );
}

const BlockView = memo(function BlockView({ block, renderer }: { block: Block; renderer: AstRenderer }): ReactNode {
  if ("source" in block) return <AsTyped source={block.source} />;
  return tokensToAST(block.tokens).map((node) => renderer.renderNode(node, []));
});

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

/** Draws the first screen at once and the rest in short steps, so that a long article never blocks a tap. */
export function ArticleBody({ body, pictures, startFolded, onComplete }: ArticleBodyProps): ReactElement {
  const { t } = useTranslation();
  const [folded, setFolded] = useState(startFolded);
  const [parsedWhole, setParsedWhole] = useState(body.length <= OPENING_LENGTH);
  const blocks = useMemo(() => (parsedWhole ? splitIntoBlocks(body) : openingBlocks(body)), [body, parsedWhole]);
  const renderer = useMemo(() => new AstRenderer({ ...blockRules, ...textRules(pictures) }, {}), [pictures]);
  const [shown, setShown] = useState(() => showMoreBlocks(blocks, 0, FIRST_SCREEN_WEIGHT));
  const allShown = parsedWhole && shown >= blocks.length;

  useEffect(() => {
    if (folded || allShown) return onComplete?.();
    return afterPaint(() =>
      parsedWhole ? setShown(showMoreBlocks(blocks, shown, STEP_WEIGHT)) : setParsedWhole(true),
    );
  }, [blocks, shown, parsedWhole, allShown, folded, onComplete]);

  return (
    <View style={[styles.blocks, allShown && body.length > OPENING_LENGTH && styles.skippedOffScreen]}>
      {blocks.slice(0, shown).map((block, index) => (
        <BlockView key={index} block={block} renderer={renderer} />
      ))}
      {folded && !allShown && (
        <Button icon="chevron-down" label={t("article.unfold")} onPress={() => setFolded(false)} />
      )}
    </View>
  );
}
