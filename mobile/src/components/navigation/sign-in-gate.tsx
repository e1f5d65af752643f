import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/states";
import { useSession, type Session } from "@/storage/session-store";

import { Screen, ScreenScroll } from "./screen";
import { openSignIn } from "./sign-in-route";

interface InvitationProps {
  /** What signing in is good for, on this screen. */
  reason: string;
  /** The address to come back to. */
  next: string;
}

export function SignInInvitation({ reason, next }: InvitationProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ScreenScroll>
      <EmptyState icon="person-outline" title={t("account.guestTitle")} text={reason}>
        <Button pill look="main" label={t("account.signIn")} onPress={() => openSignIn(next)} />
      </EmptyState>
    </ScreenScroll>
  );
}

interface SignInGateProps extends InvitationProps {
  title: string;
  children: (session: Session) => ReactNode;
}

/** A whole inner screen for members; a guest gets the invitation in its place. */
export function SignInGate({ title, children, ...invitation }: SignInGateProps): ReactNode {
  const session = useSession();
  if (session) return children(session);
  return (
    <Screen title={title}>
      <SignInInvitation {...invitation} />
    </Screen>
  );
}
