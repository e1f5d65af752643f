import { useQuery } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { failedWith } from "@/api/call-failure";
import { queryKeys } from "@/api/query-keys";
import { FeedList } from "@/components/feed/feed-list";
import { ScreenScroll } from "@/components/navigation/screen";
import { EmptyState, PendingState } from "@/components/ui/states";
import { useSession } from "@/hooks/use-session";
import { peopleCalls } from "@/services/people";

import { ProfileHeader } from "./profile-header";

export function ProfileView({ username }: { username: string }): ReactElement {
  const { t } = useTranslation();
  const session = useSession();
  // Enabled again, and so refreshed, whenever the screen comes back to the front.
  const query = useQuery({
    queryKey: queryKeys.profile(username),
    queryFn: () => peopleCalls.profile(username),
    enabled: useIsFocused(),
  });
  const profile = query.data;
  if (!profile || failedWith(query.error, "not_found")) {
    return (
      <ScreenScroll>
        <PendingState query={query} />
      </ScreenScroll>
    );
  }
  const own = profile.id === session?.userId;
  const hint = own ? t("profile.emptyOwn") : t("profile.emptyOther", { name: profile.username });
  return (
    <FeedList
      filter={{ authorId: profile.id }}
      header={<ProfileHeader profile={profile} own={own} />}
      empty={<EmptyState icon="newspaper-outline" title={t("profile.emptyTitle")} text={hint} />}
    />
  );
}
