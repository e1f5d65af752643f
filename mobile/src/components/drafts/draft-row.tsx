import { countCodePoints } from "@tenvotes/contract";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Badge } from "@/components/ui/badge";
import { Button, IconButton } from "@/components/ui/button";
import { Row } from "@/components/ui/layout";
import { Tap } from "@/components/ui/tap";
import { Words } from "@/components/ui/words";
import { hasWords, type Draft } from "@/drafts/draft";
import { unfinishedUploads } from "@/drafts/draft-checks";
import { firstWordsOf, nameOf } from "@/drafts/draft-name";
import type { UnreadableDraft } from "@/drafts/draft-shelf";
import { ageText } from "@/utils/time";

import { copyText } from "./copy-text";

const LABEL_CHARACTERS = 60;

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
        color="hint"
        label={t("drafts.delete", { name: name.slice(0, LABEL_CHARACTERS) })}
        onPress={onDelete}
        style={styles.delete}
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
  const opening = hasWords(draft) ? firstWordsOf(draft.body) : t("drafts.emptied");
  const edits = draft.articleId !== null;
  const waitsForPicture = unfinishedUploads(draft).length > 0;
  return (
    <RowFrame name={name} onDelete={onDelete}>
      <Tap onPress={onOpen} style={styles.summary}>
        <Words kind="name" numberOfLines={2}>
          {name}
        </Words>
        {opening !== "" && opening !== name && (
          <Words kind="note" fontSize={14} lineHeight={20} numberOfLines={2}>
            {opening}
          </Words>
        )}
        <Words kind="meta" color="$hint">
          {`${ageText(draft.updatedAt)} · ${t("drafts.length", { count: countCodePoints(draft.body) })}`}
        </Words>
        {(edits || waitsForPicture) && (
          <Row gap={6} flexWrap="wrap" paddingTop={2}>
            {edits && <Badge text={t("drafts.edits")} />}
            {waitsForPicture && <Badge tone="amber" text={t("drafts.waitsForPicture")} />}
          </Row>
        )}
      </Tap>
    </RowFrame>
  );
}

export function UnreadableRow({ record, onDelete }: { record: UnreadableDraft; onDelete: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <RowFrame name={t("drafts.unreadable")} onDelete={onDelete}>
      <View style={[styles.summary, styles.unreadable]}>
        <Words kind="name" color="$amber">
          {t("drafts.unreadable")}
        </Words>
        <Words kind="meta">{t("drafts.unreadableHint")}</Words>
        {record.remains !== "" && (
          <Button pill label={t("drafts.copy")} onPress={() => void copyText(record.remains)} />
        )}
      </View>
    </RowFrame>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1, gap: 4, paddingVertical: 14, paddingLeft: 16 },
  unreadable: { alignItems: "flex-start", gap: 8 },
  delete: { margin: 4 },
});
