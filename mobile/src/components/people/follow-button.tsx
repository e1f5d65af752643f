import type { Author } from "@tenvotes/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { whenSignedIn } from "@/components/navigation/sign-in-route";
import { Button } from "@/components/ui/button";
import { useSetFollow } from "@/queries/follows";

interface FollowButtonProps {
  author: Author;
  following: boolean;
  /** The address that a guest comes back to. */
  here: string;
  /** The screen's main action, rather than a pill beside a name. */
  prominent?: boolean;
}

export function FollowButton({ author, following, here, prominent }: FollowButtonProps): ReactElement {
  const { t } = useTranslation();
  const toggle = useSetFollow(author);
  const inviting = prominent ? "main" : "brand";
  return (
    <Button
      pill={!prominent}
      look={following ? "plain" : inviting}
      label={t(following ? "profile.unfollow" : "profile.follow")}
      busy={toggle.isPending}
      onPress={() => whenSignedIn(here, () => toggle.mutate(!following), { follow: author.id })}
    />
  );
}
