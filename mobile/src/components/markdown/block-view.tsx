import type { Picture } from "@tenvotes/contract";
import type { Block, TypedBlock } from "@tenvotes/contract/markdown";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Text, View } from "react-native";
import { tokensToAST, type AstRenderer } from "react-native-markdown-display";

import { Notice } from "@/components/ui/notice";

import { ArticlePicture } from "./article-picture";
import { articleStyles as styles } from "./article-styles";
import type { BlockViews } from "./block-positions";

/** `data-text` in a browser, by which the app finds the paragraphs of a server's page in itself. */
const TEXT_MARK = { dataSet: { text: "" } };

function AsTyped({ block, pictures }: { block: TypedBlock; pictures: readonly Picture[] }): ReactElement {
  const { t } = useTranslation();
  const named = pictures.filter(({ displayUrl }) => block.picturePaths.includes(displayUrl));
  return (
    <>
      <Notice tone="info" text={t("article.tooComplex")} />
      <Text selectable style={styles.text}>
        {block.source}
      </Text>
      {named.map((picture) => (
        <ArticlePicture key={picture.id} picture={picture} alt="" />
      ))}
    </>
  );
}

interface BlockViewProps {
  block: Block;
  index: number;
  views: BlockViews;
  renderer: AstRenderer;
  pictures: readonly Picture[];
}

export const BlockView = memo(function BlockView({
  block,
  index,
  views,
  renderer,
  pictures,
}: BlockViewProps): ReactElement {
  return (
    <View
      ref={(view) => void (view ? views.set(index, view) : views.delete(index))}
      style={styles.block}
      {...TEXT_MARK}
    >
      {block.footnote === 1 && <View role="separator" style={styles.rule} />}
      {"source" in block ? (
        <AsTyped block={block} pictures={pictures} />
      ) : (
        tokensToAST(block.tokens).map((node) => renderer.renderNode(node, []))
      )}
    </View>
  );
});
