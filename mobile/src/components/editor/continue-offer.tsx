import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Box, Row } from "@/components/ui/layout";
import { nameOf } from "@/drafts/draft-name";
import type { OpenDraft } from "@/drafts/open-draft";
import { useDraftValue } from "@/drafts/use-draft-value";
import { useSavedDrafts } from "@/drafts/use-saved-drafts";
import { ageText } from "@/i18n/time";

function LatestDraft({ ownerId }: { ownerId: string }): ReactElement | null {
  const { t } = useTranslation();
  const latest = useSavedDrafts(ownerId).saved?.drafts.find(({ published }) => !published);
  if (!latest) return null;
  return (
    <Box
      gap={4}
      paddingVertical={12}
      paddingHorizontal={16}
      borderWidth={1}
      borderRadius="$rowCorner"
      borderColor="$violetBorder"
      backgroundColor="$violetTint"
    >
      <AppText kind="meta" color="$violet">
        {t("editor.latestDraft", { age: ageText(latest.updatedAt) })}
      </AppText>
      <Row gap={12}>
        <AppText kind="label" color="$heading" flex={1} numberOfLines={2}>
          {nameOf(latest) || t("drafts.untitled")}
        </AppText>
        <Button pill look="brand" label={t("editor.continue")} onPress={() => router.setParams({ draft: latest.id })} />
      </Row>
    </Box>
  );
}

/** An empty editor offers the latest draft. Typing is the way to decline. */
export function ContinueOffer({ open }: { open: OpenDraft }): ReactElement | null {
  const blank = useDraftValue(open, ({ status, draft }) => status.phase === "empty" && draft.articleId === null);
  return blank ? <LatestDraft ownerId={open.ownerId} /> : null;
}
