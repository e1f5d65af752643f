import type { Picture } from "@tenvotes/contract";
import type { Block, TypedBlock } from "@tenvotes/contract/markdown";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Text, View } from "react-native";
import { tokensToAST, type AstRenderer } from "react-native-markdown-display";

import { Notice } from "@/components/ui/notice";

import { ArticlePicture } from "./article-picture";
import { articleStyles as styles } from "./article-styles";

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
  renderer: AstRenderer;
  pictures: readonly Picture[];
}

export const BlockView = memo(function BlockView({ block, renderer, pictures }: BlockViewProps): ReactElement {
  if ("source" in block) return <AsTyped block={block} pictures={pictures} />;
  return (
    <>
      {block.footnote === 1 && <View role="separator" style={styles.rule} />}
      {tokensToAST(block.tokens).map((node) => renderer.renderNode(node, []))}
    </>
  );
});
