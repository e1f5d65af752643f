import { countCodePoints } from "@tenvotes/contract";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/ui/app-text";
import { Badge } from "@/components/ui/badge";
import { Button, IconButton } from "@/components/ui/button";
import { Box, Row } from "@/components/ui/layout";
import { Touchable } from "@/components/ui/touchable";
import { hasText, type Draft } from "@/drafts/draft";
import { unfinishedUploads } from "@/drafts/draft-checks";
import { firstWordsOf, nameOf } from "@/drafts/draft-name";
import type { UnreadableDraft } from "@/drafts/saved-drafts";
import { ageText } from "@/i18n/time";

import { copyText } from "./copy-text";

const LABEL_CHARACTERS = 60;
const SUMMARY = { flex: 1, paddingVertical: 14, paddingLeft: 16 };

function RowFrame({
  name,
  onDelete,
  children,
}: {
  name: string;
  onDelete: () => void;
  children: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Row
      alignItems="flex-start"
      marginBottom={12}
      borderWidth={1}
      borderRadius="$rowCorner"
      borderColor="$border"
      backgroundColor="$row"
    >
      {children}
      <IconButton
        icon="trash-outline"
        iconColor="hint"
        label={t("drafts.delete", { name: name.slice(0, LABEL_CHARACTERS) })}
        onPress={onDelete}
        margin={4}
      />
    </Row>
  );
}

interface DraftRowProps {
  draft: Draft;
  onOpen: () => void;
  onDelete: () => void;
}

export function DraftRow({ draft, onOpen, onDelete }: DraftRowProps): ReactElement {
  const { t } = useTranslation();
  const name = nameOf(draft) || t("drafts.untitled");
  const opening = hasText(draft) ? firstWordsOf(draft.body) : t("drafts.emptied");
  const edits = draft.articleId !== null;
  const waitsForPicture = unfinishedUploads(draft).length > 0;
  return (
    <RowFrame name={name} onDelete={onDelete}>
      <Touchable onPress={onOpen} {...SUMMARY} gap={4}>
        <AppText kind="name" numberOfLines={2}>
          {name}
        </AppText>
        {opening !== "" && opening !== name && (
          <AppText kind="note" fontSize={14} lineHeight={20} numberOfLines={2}>
            {opening}
          </AppText>
        )}
        <AppText kind="meta" color="$hint">
          {`${ageText(draft.updatedAt)} · ${t("drafts.length", { count: countCodePoints(draft.body) })}`}
        </AppText>
        {(edits || waitsForPicture) && (
          <Row gap={6} flexWrap="wrap" paddingTop={2}>
            {edits && <Badge text={t("drafts.edits")} />}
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
