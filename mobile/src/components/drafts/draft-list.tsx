import { FlashList } from "@shopify/flash-list";
import { router, useNavigation } from "expo-router";
import { useEffect, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { ScreenScroll } from "@/components/navigation/screen";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Box, Column } from "@/components/ui/layout";
import { EmptyState, ErrorState, Loading } from "@/components/ui/states";
import { TapGuard } from "@/components/ui/tap-guard";
import { InlineToasts } from "@/components/ui/toast-host";
import { RESTORABLE_DAYS, type DeletedDraft } from "@/drafts/deleted-drafts";
import type { Draft } from "@/drafts/draft";
import type { UnreadableDraft } from "@/drafts/saved-drafts";
import { sweepWaitingPictures } from "@/drafts/sweep-pictures";
import { useSavedDrafts } from "@/drafts/use-saved-drafts";
import { sizes } from "@/theme/tokens";

import { DeletedRow } from "./deleted-row";
import { DraftRow, UnreadableRow } from "./draft-row";
import { useDraftDeletion } from "./use-draft-deletion";

const DELETED_HEADING = { id: "deleted-heading" };

type ListRow = Draft | UnreadableDraft | typeof DELETED_HEADING | DeletedDraft;

export function DraftList({ ownerId }: { ownerId: string }): ReactElement {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const navigation = useNavigation();
  const { saved, failed, refresh } = useSavedDrafts(ownerId);
  const deletion = useDraftDeletion(ownerId, refresh);
  const [showsDeleted, setShowsDeleted] = useState(false);

  // What a failed sweep leaves, the next one finds.
  useEffect(() => void sweepWaitingPictures(ownerId).catch(() => undefined), [ownerId]);

  /** Goes back to the editor when the list was opened from there, so that editors do not pile up. */
  function openEditor(params: { draft?: string }): void {
    const fromEditor = navigation.getState()?.routes.at(-2)?.name === "editor";
    (fromEditor ? router.dismissTo : router.push)({ pathname: "/editor", params });
  }

  if (!saved)
    return <ScreenScroll>{failed ? <ErrorState error={failed} onRetry={refresh} /> : <Loading />}</ScreenScroll>;
  const { drafts, unreadable, deleted } = saved;
  const live = [...drafts, ...unreadable];
  const rows: ListRow[] = [...live, ...(deleted.length > 0 ? [DELETED_HEADING] : []), ...(showsDeleted ? deleted : [])];

  function renderRow({ item }: { item: ListRow }): ReactElement {
    if ("body" in item)
      return (
        <DraftRow
          draft={item}
          onOpen={() => openEditor({ draft: item.id })}
          onDelete={() => deletion.remove(item.id)}
        />
      );
    if ("rawText" in item) return <UnreadableRow record={item} onDelete={() => deletion.remove(item.id)} />;
    if ("deletedAt" in item)
      return (
        <DeletedRow deleted={item} onRestore={() => deletion.restore(item)} onErase={() => deletion.erase(item)} />
      );
    return (
      <Button
        look="quiet"
        icon={showsDeleted ? "chevron-up" : "chevron-down"}
        aria-expanded={showsDeleted}
        label={t("drafts.recentlyDeleted", { total: deleted.length })}
        onPress={() => setShowsDeleted(!showsDeleted)}
        marginBottom={8}
      />
    );
  }

  const empty = (
    <Box paddingBottom={12}>
      <EmptyState icon="document-text-outline" title={t("drafts.emptyTitle")} text={t("drafts.emptyText")}>
        <Button pill look="main" label={t("drafts.write")} onPress={() => openEditor({})} />
      </EmptyState>
    </Box>
  );
  return (
    <TapGuard shifts={deletion.shifts}>
      <Column flex={1}>
        <FlashList
          data={rows}
          keyExtractor={(row) => ("id" in row ? row.id : row.key)}
          renderItem={renderRow}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={{ padding: sizes.gutter, paddingBottom: bottom + sizes.gutter }}
          ListHeaderComponent={live.length === 0 ? empty : null}
          ListFooterComponent={
            <AppText kind="meta" color="$hint" textAlign="center" paddingTop={4}>
              {t("drafts.onThisDevice", { days: RESTORABLE_DAYS })}
            </AppText>
          }
        />
        {/* Under the list, since at the top a toast would cover the first draft. */}
        <Box position="absolute" left={0} right={0} bottom={bottom} padding="$gutter" gap={8} pointerEvents="box-none">
          <InlineToasts />
        </Box>
      </Column>
    </TapGuard>
  );
}
