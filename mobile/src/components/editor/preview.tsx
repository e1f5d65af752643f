import { LARGE_PICTURE, type Article, type Picture } from "@tenvotes/contract";
import { picturePathsIn } from "@tenvotes/contract/markdown";
import { useMemo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ArticleBody } from "@/components/markdown/article-body";
import { BodyScroll } from "@/components/markdown/body-scroll";
import { AppText, Heading } from "@/components/ui/app-text";
import { Badge } from "@/components/ui/badge";
import { Row } from "@/components/ui/layout";
import { directionProps } from "@/components/ui/text-direction";
import { articleOf, hasText, type Draft } from "@/drafts/draft";
import type { OpenDraft } from "@/drafts/open-draft";
import { useDraftValue } from "@/drafts/use-draft-value";
import { useCachedArticle } from "@/queries/articles";

/** For an address that was pasted from another text, whose size only the server knows. */
function unmeasured(path: string): Picture {
  const { width } = LARGE_PICTURE;
  return { id: path, width, height: width * 0.75, bytes: 0, originalUrl: path, displayUrl: path, isLarge: false };
}

function previewOf(
  draft: Draft,
  published: Article | undefined,
): ReturnType<typeof articleOf> & { pictures: Picture[] } {
  const article = articleOf(draft);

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
  const published = useCachedArticle(draft.articleId);
  const { title, body, tags, pictures } = useMemo(() => previewOf(draft, published), [draft, published]);
  return (
    <BodyScroll tabIndex={0} flex={1} content={{ padding: "$gutter", gap: 16 }}>
      {!hasText(draft) && <AppText kind="note">{t("editor.nothingToPreview")}</AppText>}
      {title.trim() !== "" && (
        <Heading kind="title" fontSize={28} lineHeight={34} {...directionProps(title)}>
          {title.trim()}
        </Heading>
      )}
      <ArticleBody body={body} pictures={pictures} />
      <Row flexWrap="wrap" gap={8}>
        {tags.map((tag) => (
          <Badge key={tag} text={`#${tag}`} />
        ))}
      </Row>
    </BodyScroll>
  );
}
