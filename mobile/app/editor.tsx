import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Editor } from "@/components/editor/editor";
import { SignInGate } from "@/components/navigation/sign-in-gate";
import type { EditorParams } from "@/drafts/use-opened-draft";

export default function EditorRoute(): ReactElement {
  const { t } = useTranslation();
  const { draft, article } = useLocalSearchParams<EditorParams>();
  const query = new URLSearchParams({ ...(draft && { draft }), ...(article && { article }) }).toString();
  return (
    <SignInGate
      title={t("editor.screen")}
      reason={t("editor.signInReason")}
      next={query ? `/editor?${query}` : "/editor"}
    >
      {({ userId }) => <Editor key={userId} ownerId={userId} params={{ draft, article }} />}
    </SignInGate>
  );
}
