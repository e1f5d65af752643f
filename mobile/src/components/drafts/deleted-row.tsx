import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Box } from "@/components/ui/layout";
import { directionProps } from "@/components/ui/text-direction";
import type { DeletedDraft } from "@/drafts/deleted-drafts";
import { decodeDraft } from "@/drafts/draft-format";
import { nameOf } from "@/drafts/draft-name";
import { ageText } from "@/i18n/time";

import { LABEL_CHARACTERS, RowFrame, SUMMARY } from "./row-frame";

interface DeletedRowProps {
  deleted: DeletedDraft;
  onRestore: () => void;
  onErase: () => void;
}

export function DeletedRow({ deleted, onRestore, onErase }: DeletedRowProps): ReactElement {
  const { t } = useTranslation();
  const draft = decodeDraft(deleted.record)?.draft;
  const name = draft ? nameOf(draft) || t("drafts.untitled") : t("drafts.unreadable");
  return (
    <RowFrame name={name} deleteLabel="drafts.eraseNamed" onDelete={onErase}>
      <Box role="group" aria-label={name.slice(0, LABEL_CHARACTERS)} {...SUMMARY} gap={4}>
        <AppText kind="name" color="$secondary" numberOfLines={2} {...directionProps(name)}>
          {name}
        </AppText>
        <AppText kind="meta" color="$hint">
          {t("drafts.deletedAt", { age: ageText(deleted.deletedAt) })}
        </AppText>
        <Button pill label={t("editor.restore")} onPress={onRestore} alignSelf="flex-start" marginTop={4} />
      </Box>
    </RowFrame>
  );
}
