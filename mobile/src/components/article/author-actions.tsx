import { router, useNavigation } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { goBack } from "@/components/navigation/top-bar";
import { Button, IconButton } from "@/components/ui/button";
import { Row } from "@/components/ui/layout";
import { useDeleteArticle } from "@/queries/articles";
import { askToConfirm } from "@/utils/confirmation";
import { showToast } from "@/utils/toasts";

export function AuthorActions({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const deletion = useDeleteArticle();

  async function deleteIfConfirmed(): Promise<void> {
    const question = {
      title: t("article.deleteTitle"),
      text: t("article.deleteText"),
      confirmLabel: t("common.delete"),
    };
    if (!(await askToConfirm({ ...question, destructive: true }))) return;
    deletion.mutateAsync(id).then(leave, () => undefined);
  }

  function leave(): void {
    if (navigation.isFocused()) goBack();
    showToast({ tone: "success", text: t("article.deleted") });
  }

  return (
    <Row gap={4}>
      <Button
        pill
        icon="create-outline"
        label={t("article.edit")}
        onPress={() => router.push({ pathname: "/editor", params: { article: id } })}
      />
      <IconButton
        icon="trash-outline"
        iconColor="danger"
        label={t("common.delete")}
        disabled={deletion.isPending}
        onPress={() => void deleteIfConfirmed()}
      />
    </Row>
  );
}
