import type { FollowedAuthor } from "@tenvotes/contract";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";

import { BrowseSectionsButton } from "@/components/feed/feed-list";
import { SignInInvitation } from "@/components/navigation/sign-in-gate";
import { LargeTitle, TabScreen } from "@/components/navigation/tab-screen";
import { IconButton } from "@/components/ui/button";
import { Box } from "@/components/ui/layout";
import { PagedList } from "@/components/ui/paged-list";
import { EmptyState, FailureNotice } from "@/components/ui/states";
import { useCommentedArticles } from "@/queries/commented-articles";
import { useFollowedAuthors } from "@/queries/follows";
import { useSession } from "@/storage/session-store";

import { CommentedArticles } from "./commented-articles";
import { FollowedRow } from "./followed-row";
import { MentionBanner } from "./mention-banner";

function renderFollowed(followed: FollowedAuthor): ReactElement {
  return <FollowedRow {...followed} />;
}

function FollowedList(): ReactElement {
  const { t } = useTranslation();
  const followed = useFollowedAuthors();
  const commented = useCommentedArticles();
  return (
    <PagedList
      pages={followed}
      onRefresh={commented.refresh}
      renderRow={renderFollowed}
      header={
        <>
          <Box>
            <LargeTitle>{t("tabs.home")}</LargeTitle>
            {/* Phones announce an arrival on any screen. A browser can only read out a change of the page. */}
            <Box aria-live={Platform.OS === "web" ? "polite" : undefined}>
              <MentionBanner />
            </Box>
          </Box>
          <CommentedArticles pages={commented} />
          {commented.query.isLoadingError && followed.query.isSuccess && (
            <FailureNotice error={commented.query.error} onRetry={commented.query.refetch} />
          )}
        </>
      }
      empty={
        <EmptyState icon="people-outline" title={t("home.emptyTitle")} text={t("home.empty")}>
          <BrowseSectionsButton />
        </EmptyState>
      }
    />
  );
}

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const session = useSession();
  const bell = session && (
    <IconButton
      icon="notifications-outline"
      label={t("mentions.title")}
      onPress={() => router.push("/notifications")}
    />
  );
  return (
    <TabScreen title={t("tabs.home")} action={bell}>
      {session ? <FollowedList /> : <SignInInvitation reason={t("home.guest")} next="/" />}
    </TabScreen>
  );
}
