import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { forgetArticle } from "@/api/cache-edits";
import { goBack } from "@/components/navigation/top-bar";
import { Button, IconButton } from "@/components/ui/button";
import { Row } from "@/components/ui/layout";
import { useWrite } from "@/hooks/use-write";
import { articleCalls } from "@/services/articles";
import { askToConfirm } from "@/utils/confirmation";
import { showToast } from "@/utils/toasts";

export function AuthorActions({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const deletion = useWrite(async () => {
    const question = {
      title: t("article.deleteTitle"),
      text: t("article.deleteText"),
      confirmLabel: t("common.delete"),
    };
    if (!(await askToConfirm({ ...question, destructive: true }))) return;
    await articleCalls.delete(id);
    goBack();
    forgetArticle(id);
    showToast({ tone: "success", text: t("article.deleted") });
  });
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
        color="danger"
        label={t("common.delete")}
        disabled={deletion.isPending}
        onPress={() => deletion.mutate()}
      />
    </Row>
  );
}
