import { router, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Screen, ScreenScroll } from "@/components/navigation/screen";
import { SignInInvitation } from "@/components/navigation/sign-in-gate";
import { TabScreen } from "@/components/navigation/tab-screen";
import { IconButton } from "@/components/ui/button";
import { PendingState } from "@/components/ui/states";
import { useMeQuery } from "@/queries/me";
import { useSession } from "@/storage/session-store";

import { ProfileView } from "./profile-view";

function OwnProfile(): ReactElement {
  const query = useMeQuery();
  if (query.data) return <ProfileView username={query.data.username} />;
  return (
    <ScreenScroll>
      <PendingState query={query} />
    </ScreenScroll>
  );
}

export function OwnProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const gear = (
    <IconButton icon="settings-outline" label={t("settings.title")} onPress={() => router.push("/settings")} />
  );
  return (
    <TabScreen title={t("tabs.profile")} action={gear}>
      {useSession() ? <OwnProfile /> : <SignInInvitation reason={t("profile.guest")} next="/profile" />}
    </TabScreen>
  );
}

export function PersonScreen(): ReactElement {
  const { t } = useTranslation();
  const { username } = useLocalSearchParams<{ username: string }>();
  return (
    <Screen title={t("tabs.profile")}>
      <ProfileView username={username} />
    </Screen>
  );
}
