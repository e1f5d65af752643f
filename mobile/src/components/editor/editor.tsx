import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Screen, ScreenScroll } from "@/components/navigation/screen";
import { EmptyState, ErrorState, Loading } from "@/components/ui/states";
import type { OpenDraft } from "@/drafts/open-draft";
import { useDraftValue } from "@/drafts/use-draft-value";
import { useEditedArticle } from "@/drafts/use-edited-article";
import { useOpenedDraft, type EditorParams } from "@/drafts/use-opened-draft";

import { Workspace } from "./workspace";

function Waiting({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t("editor.screen")}>
      <ScreenScroll>{children}</ScreenScroll>
    </Screen>
  );
}

function ArticleToEdit({ open, articleId }: { open: OpenDraft; articleId: string }): ReactElement {
  const { t } = useTranslation();
  const { data, error, refetch } = useEditedArticle(open, articleId);
  if (data && data.author?.id !== open.ownerId) {
    return <EmptyState icon="create-outline" title={t("editor.notYoursTitle")} text={t("editor.notYoursText")} />;
  }
  return error ? <ErrorState error={error} onRetry={refetch} /> : <Loading />;
}

function DraftEditor({ open, onReload }: { open: OpenDraft; onReload: () => void }): ReactElement {
  const awaitedId = useDraftValue(open, ({ draft }) => (draft.baseRevision === null ? draft.articleId : null));
  if (awaitedId === null) return <Workspace open={open} onReload={onReload} />;
  return (
    <Waiting>
      <ArticleToEdit open={open} articleId={awaitedId} />
    </Waiting>
  );
}

export function Editor({ ownerId, params }: { ownerId: string; params: EditorParams }): ReactElement {
  const { open, opening, error, reload } = useOpenedDraft(ownerId, params);
  if (open) return <DraftEditor key={opening} open={open} onReload={reload} />;
  return <Waiting>{error ? <ErrorState error={error} onRetry={reload} /> : <Loading />}</Waiting>;
}
