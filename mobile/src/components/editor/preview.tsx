import { LARGE_PICTURE, type Article, type Picture } from "@tenvotes/contract";
import { picturePathsIn } from "@tenvotes/contract/markdown";
import { useMemo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";

import { queryClient } from "@/api/query-client";
import { queryKeys } from "@/api/query-keys";
import { ArticleBody } from "@/components/markdown/article-body";
import { Badge } from "@/components/ui/badge";
import { Row } from "@/components/ui/layout";
import { Heading, Words } from "@/components/ui/words";
import { articleOf, hasWords, type Draft } from "@/drafts/draft";
import type { OpenDraft } from "@/drafts/open-draft";
import { useDraftValue } from "@/drafts/use-draft-value";
import { sizes } from "@/theme/tokens";

/** For an address that was pasted from another text, whose size only the server knows. */
function unmeasured(path: string): Picture {
  const { width } = LARGE_PICTURE;
  return { id: path, width, height: width * 0.75, bytes: 0, originalUrl: path, displayUrl: path, isLarge: false };
}

function previewOf(draft: Draft): ReturnType<typeof articleOf> & { pictures: Picture[] } {
  const article = articleOf(draft);
  const published = queryClient.getQueryData<Article>(queryKeys.article(draft.articleId ?? ""));
  const known = [...draft.uploads.flatMap(({ picture }) => picture ?? []), ...(published?.images ?? [])];
  const pictures = picturePathsIn(article.body).map(
    (path) => known.find(({ displayUrl }) => displayUrl === path) ?? unmeasured(path),
  );
  return { ...article, pictures };
}

/** The draft as readers will see it, drawn by the Article screen's own renderer. */
export function Preview({ open }: { open: OpenDraft }): ReactElement {
  const { t } = useTranslation();
  const draft = useDraftValue(open, () => open.draft);
  const { title, body, tags, pictures } = useMemo(() => previewOf(draft), [draft]);
  return (
    <ScrollView tabIndex={0} style={styles.scroll} contentContainerStyle={styles.page}>
      {!hasWords(draft) && <Words kind="note">{t("editor.nothingToPreview")}</Words>}
      {title.trim() !== "" && (
        <Heading kind="title" fontSize={28} lineHeight={34}>
          {title.trim()}
        </Heading>
      )}
      <ArticleBody body={body} pictures={pictures} />
      <Row flexWrap="wrap" gap={8}>
        {tags.map((tag) => (
          <Badge key={tag} text={`#${tag}`} />
        ))}
      </Row>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ scroll: { flex: 1 }, page: { padding: sizes.gutter, gap: 16 } });
