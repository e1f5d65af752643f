import type { Profile } from "@tenvotes/contract";
import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { blockedText } from "@/api/call-failure";
import { AtomButton } from "@/components/feed/atom-button";
import { ModerationSheet } from "@/components/moderation/moderation-sheet";
import { ReportButton } from "@/components/moderation/report-button";
import { FollowButton } from "@/components/people/follow-button";
import { MonsterPortrait } from "@/components/people/monster";
import { Heading, AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Box, Row } from "@/components/ui/layout";
import { Notice } from "@/components/ui/notice";
import { dateText } from "@/i18n/time";
import { useMe } from "@/queries/me";
import { profileRoute } from "@/utils/routes";

function Statistic({ value, label }: { value: string; label: string }): ReactElement {
  return (
    <Box flex={1} alignItems="center" paddingHorizontal={6} paddingVertical={12}>
      <AppText kind="name" color="$violet" textAlign="center">
        {value}
      </AppText>
      <AppText kind="meta" textAlign="center">
        {label}
      </AppText>
    </Box>
  );
}

export function ProfileHeader({ profile, own }: { profile: Profile; own: boolean }): ReactElement {
  const { t } = useTranslation();
  const me = useMe();
  const [moderating, setModerating] = useState(false);
  const moderator = me?.role === "moderator";
  const bannedUntil = own ? me?.bannedUntil : profile.bannedUntil;
  const here = profileRoute(profile.username);
  return (
    <>
      <MonsterPortrait of={profile} size={104} />
      <Heading kind="title" textAlign="center">
        {profile.username}
      </Heading>
      <Row borderWidth={1} borderColor="$violetBorder" borderRadius="$toastCorner" backgroundColor="$violetTint">
        <Statistic
          value={String(profile.followerCount)}
          label={t("profile.followers", { count: profile.followerCount })}
        />
        <Box width={1} alignSelf="stretch" backgroundColor="$violetBorder" />
        <Statistic value={dateText(profile.createdAt)} label={t("profile.joined")} />
      </Row>
      {bannedUntil && <Notice text={blockedText(bannedUntil)} />}
      {!own && <FollowButton prominent author={profile} following={profile.following} here={here} />}
      <Row flexWrap="wrap" justifyContent="center" gap={8}>
        {own && (
          <Button
            pill
            icon="document-text-outline"
            label={t("profile.drafts")}
            onPress={() => router.push("/drafts")}
          />
        )}
        {own && moderator && (
          <Button pill icon="shield-outline" label={t("moderation.title")} onPress={() => router.push("/moderation")} />
        )}
        {!own && moderator && (
          <Button pill icon="shield-outline" label={t("moderation.moderate")} onPress={() => setModerating(true)} />
        )}
        {!own && <ReportButton targetType="user" targetId={profile.id} here={here} />}
        <AtomButton route={here} title={profile.username} />
      </Row>
      <Heading>{t("profile.articles")}</Heading>
      {moderating && <ModerationSheet person={profile} onClose={() => setModerating(false)} />}
    </>
  );
}
