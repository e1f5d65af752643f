import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { failedWith } from "@/api/call-failure";
import { FeedList } from "@/components/feed/feed-list";
import { ScreenScroll } from "@/components/navigation/screen";
import { EmptyState, PendingState } from "@/components/ui/states";
import { useProfile } from "@/queries/profiles";
import { useSession } from "@/storage/session-store";

import { ProfileHeader } from "./profile-header";

export function ProfileView({ username }: { username: string }): ReactElement {
  const { t } = useTranslation();
  const session = useSession();
  const query = useProfile(username);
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
      onRefresh={query.refetch}
      header={<ProfileHeader profile={profile} own={own} />}
      empty={<EmptyState icon="newspaper-outline" title={t("profile.emptyTitle")} text={hint} />}
    />
  );
}
