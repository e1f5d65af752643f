import { openURL } from "expo-linking";
import { router, useLocalSearchParams } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";

import { failedWith } from "@/api/call-failure";
import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { FailureNotice, Loading } from "@/components/ui/states";
import { TapGuard } from "@/components/ui/tap-guard";
import { useLinkPreview, useRedeemLink, type OpenedLink } from "@/session/link-sign-in";
import { useSession } from "@/storage/session-store";

import { PasswordOffer } from "./password-offer";
import { PickName } from "./pick-name";
import { WelcomeFrame } from "./welcome-frame";

interface LinkButtonsProps {
  token: string;
  link: OpenedLink;
  busy: boolean;
  onSignIn: () => void;
}

function LinkButtons({ token, link, busy, onSignIn }: LinkButtonsProps): ReactElement {
  const { t } = useTranslation();
  const path = `link?token=${encodeURIComponent(token)}`;
  const signIn = <Button look="main" label={t("account.signIn")} busy={busy} onPress={onSignIn} />;

  function enterPassword(): void {
    router.setParams({ next: link.request.next });
    router.navigate({ pathname: "/sign-in", params: { next: `/${path}` } });
  }

  return (
    <>
      {link.resetsCredentials ? (
        <TapGuard>
          <Notice tone="warning" text={t("account.resetWarning", { name: link.username })} />
          {signIn}
          <Button label={t("account.passwordFirst")} onPress={enterPassword} />
        </TapGuard>
      ) : (
        signIn
      )}
      {Platform.OS === "web" && (
        <Button label={t("account.openInApp")} onPress={() => void openURL(`tenvotes://${path}`)} />
      )}
    </>
  );
}

/** Opening a link changes nothing, because mail scanners open links too. Only the button redeems it. */
function Redemption({ token }: { token: string }): ReactElement {
  const { t } = useTranslation();
  const preview = useLinkPreview(token);
  // Signing in spends the link, and its next preview must not show.
  const [pressedOn, setPressedOn] = useState<OpenedLink>();
  // The offer is part of the address, because a link of another account mounts the screen anew.
  const { mutate, isPending, isSuccess, error } = useRedeemLink(({ credentialsReset, next }) =>
    router.setParams({ used: token, offer: credentialsReset ? "reset" : "password", ...(next && { next }) }),
  );
  const link = pressedOn ?? preview.data;
  const failure = link ? error : preview.error;

  function signIn(): void {
    setPressedOn(link);
    mutate({ token });
  }

  if (link && failedWith(error, "username_required")) return <PickName token={token} request={link.request} />;
  const isSpent = failedWith(failure, "invalid_link", "invalid");
  return (
    <WelcomeFrame title={t("account.linkTitle")} lead={t(isSpent ? "account.linkLife" : "account.linkLead")}>
      <FailureNotice error={failure} onRetry={link || isSpent ? undefined : preview.refetch} />
      {!link && !failure && <Loading />}
      {isSpent && <Button look="main" label={t("account.newLink")} onPress={() => router.replace("/sign-in")} />}
      {link && !isSpent && <LinkButtons token={token} link={link} busy={isPending || isSuccess} onSignIn={signIn} />}
    </WelcomeFrame>
  );
}

export function LinkScreen(): ReactElement {
  const {
    token = "",
    used,
    offer,
    next,
  } = useLocalSearchParams<Partial<Record<"token" | "used" | "offer" | "next", string>>>();
  if (useSession() && used === token) return <PasswordOffer wasReset={offer === "reset"} next={next} />;
  return <Redemption key={token} token={token} />;
}
