import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { DraftList } from "@/components/drafts/draft-list";
import { Screen } from "@/components/navigation/screen";
import { SignInGate } from "@/components/navigation/sign-in-gate";

export default function DraftsRoute(): ReactElement {
  const { t } = useTranslation();
  return (
    <SignInGate title={t("drafts.title")} reason={t("drafts.signInReason")} next="/drafts">
      {({ userId }) => (
        <Screen title={t("drafts.title")}>
          <DraftList key={userId} ownerId={userId} />
        </Screen>
      )}
    </SignInGate>
  );
}
