import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "@/components/ui/button";
import { Row } from "@/components/ui/layout";

export const LABEL_CHARACTERS = 60;
export const SUMMARY = { flex: 1, paddingVertical: 14, paddingLeft: 16 };

interface RowFrameProps {
  name: string;
  deleteLabel?: "drafts.delete" | "drafts.eraseNamed";
  onDelete: () => void;
  children: ReactNode;
}

export function RowFrame({ name, deleteLabel = "drafts.delete", onDelete, children }: RowFrameProps): ReactElement {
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
        label={t(deleteLabel, { name: name.slice(0, LABEL_CHARACTERS) })}
        onPress={onDelete}
        margin={4}
      />
    </Row>
  );
}
