import { FlashList } from "@shopify/flash-list";
import { router, useNavigation } from "expo-router";
import { useEffect, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { ScreenScroll } from "@/components/navigation/screen";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Column } from "@/components/ui/layout";
import { EmptyState, ErrorState, Loading } from "@/components/ui/states";
import { deleteDraft, sweepWaitingPictures } from "@/drafts/saved-drafts";
import { useSavedDrafts } from "@/drafts/use-saved-drafts";
import { sizes } from "@/theme/tokens";
import { showToast } from "@/utils/toasts";

import { DraftRow, UnreadableRow } from "./draft-row";

export function DraftList({ ownerId }: { ownerId: string }): ReactElement {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const navigation = useNavigation();
  const { saved, failed, refresh } = useSavedDrafts(ownerId);

  // Here rather than at deletion, which can be undone. What a failed sweep leaves, the next one finds.
  useEffect(() => void sweepWaitingPictures(ownerId).catch(() => undefined), [ownerId]);

  /** Goes back to the editor when the list was opened from there, so that editors do not pile up. */
  function openEditor(params: { draft?: string }): void {
    const fromEditor = navigation.getState()?.routes.at(-2)?.name === "editor";
    (fromEditor ? router.dismissTo : router.push)({ pathname: "/editor", params });
  }

  async function remove(draftId: string): Promise<void> {
    try {
      const restore = await deleteDraft(ownerId, draftId);
      showToast({
        tone: "info",
        text: t("drafts.deleted"),
        action: { label: t("common.undo"), onPress: () => void undo(restore) },
      });
    } catch {
      showToast({ tone: "error", text: t("drafts.deleteFailed") });
    }
    refresh();
  }

  async function undo(restore: () => Promise<void>): Promise<void> {
    const again = { label: t("common.retry"), onPress: () => void undo(restore) };
    await restore().catch(() => showToast({ tone: "error", text: t("drafts.undoFailed"), action: again }));
    refresh();
  }

  if (!saved)
    return <ScreenScroll>{failed ? <ErrorState error={failed} onRetry={refresh} /> : <Loading />}</ScreenScroll>;
  const rows = [...saved.drafts, ...saved.unreadable];
  if (rows.length === 0) {
    return (
      <ScreenScroll>
        <EmptyState icon="document-text-outline" title={t("drafts.emptyTitle")} text={t("drafts.emptyText")}>
          <Button pill look="main" label={t("drafts.write")} onPress={() => openEditor({})} />
        </EmptyState>
      </ScreenScroll>
    );
  }
  return (
    <Column flex={1}>
      <FlashList
        data={rows}
        keyExtractor={({ id }) => id}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ padding: sizes.gutter, paddingBottom: bottom + sizes.gutter }}
        ListFooterComponent={
          <AppText kind="meta" color="$hint" textAlign="center" paddingTop={4}>
            {t("drafts.onThisDevice")}
          </AppText>
        }
        renderItem={({ item }) =>
          "rawText" in item ? (
            <UnreadableRow record={item} onDelete={() => void remove(item.id)} />
          ) : (
            <DraftRow
              draft={item}
              onOpen={() => openEditor({ draft: item.id })}
              onDelete={() => void remove(item.id)}
            />
          )
        }
      />
    </Column>
  );
}
