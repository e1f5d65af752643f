import { countCodePoints } from "@tenvotes/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/ui/app-text";
import { Badge } from "@/components/ui/badge";
import { Button } from "@/components/ui/button";
import { Box, Row } from "@/components/ui/layout";
import { directionProps } from "@/components/ui/text-direction";
import { Touchable } from "@/components/ui/touchable";
import { hasText, unansweredKeyOf, type Draft } from "@/drafts/draft";
import { unfinishedUploads } from "@/drafts/draft-checks";
import { firstWordsOf, nameOf } from "@/drafts/draft-name";
import type { UnreadableDraft } from "@/drafts/saved-drafts";
import { ageText } from "@/i18n/time";
import { useSentArticle } from "@/queries/sent-articles";

import { copyText } from "./copy-text";
import { RowFrame, SUMMARY } from "./row-frame";

interface DraftRowProps {
  draft: Draft;
  onOpen: () => void;
  onDelete: () => void;
}

export function DraftRow({ draft, onOpen, onDelete }: DraftRowProps): ReactElement {
  const { t } = useTranslation();
  const name = nameOf(draft) || t("drafts.untitled");
  const note = draft.published ? t("drafts.otherTextKept") : t("drafts.emptied");
  const opening = hasText(draft) && !draft.published ? firstWordsOf(draft.body) : note;
  const sent = useSentArticle(unansweredKeyOf(draft)).data !== undefined;
  const edits = draft.articleId !== null && !draft.published;
  const waitsForPicture = unfinishedUploads(draft).length > 0;
  return (
    <RowFrame name={name} onDelete={onDelete}>
      <Touchable onPress={onOpen} {...SUMMARY} gap={4}>
        <AppText kind="name" numberOfLines={2} {...directionProps(name)}>
          {name}
        </AppText>
        {opening !== "" && opening !== name && (
          <AppText
            kind="note"
            fontSize={14}
            lineHeight={20}
            numberOfLines={draft.published ? undefined : 2}
            {...directionProps(opening)}
          >
            {opening}
          </AppText>
        )}
        <AppText kind="meta" color="$hint">
          {`${ageText(draft.updatedAt)} · ${t("drafts.length", { count: countCodePoints(draft.body) })}`}
        </AppText>
        {(edits || sent || waitsForPicture) && (
          <Row gap={6} flexWrap="wrap" paddingTop={2}>
            {edits && <Badge text={t("drafts.edits")} />}
            {sent && <Badge tone="blue" text={t("editor.sentTitle")} />}
            {waitsForPicture && <Badge tone="amber" text={t("drafts.waitsForPicture")} />}
          </Row>
        )}
      </Touchable>
    </RowFrame>
  );
}

export function UnreadableRow({ record, onDelete }: { record: UnreadableDraft; onDelete: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <RowFrame name={t("drafts.unreadable")} onDelete={onDelete}>
      <Box {...SUMMARY} alignItems="flex-start" gap={8}>
        <AppText kind="name" color="$amber">
          {t("drafts.unreadable")}
        </AppText>
        <AppText kind="meta">{t("drafts.unreadableHint")}</AppText>
        {record.rawText !== "" && (
          <Button pill label={t("drafts.copy")} onPress={() => void copyText(record.rawText)} />
        )}
      </Box>
    </RowFrame>
  );
}
