import type { Author } from "@tenvotes/contract";
import { router } from "expo-router";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/ui/app-text";
import { NativeView } from "@/components/ui/native";
import { Touchable } from "@/components/ui/touchable";
import { nameOf } from "@/i18n/names";
import { profileRoute } from "@/utils/routes";

import { Monster } from "./monster";

const LINK = {
  flexDirection: "row",
  alignItems: "center",
  justifyContent: "flex-start",
  gap: 10,
  flexShrink: 1,
  maxWidth: "100%",
} as const;

interface ProfileLinkProps {
  author: Author | null;
  /** Needed where the content has no name to read out. */
  labelled?: boolean;
  children: ReactNode;
}

export function ProfileLink({ author, labelled, children }: ProfileLinkProps): ReactElement {
  const { t } = useTranslation();
  if (!author) return <NativeView {...LINK}>{children}</NativeView>;
  return (
    <Touchable
      role="link"
      aria-label={labelled ? t("common.profileOf", { name: author.username }) : undefined}
      {...LINK}
      onPress={() => router.push(profileRoute(author.username))}
    >
      {children}
    </Touchable>
  );
}

/** Monster and name, which lead to the profile, with a line of detail under the name. */
export function Byline({ author, detail }: { author: Author | null; detail?: string }): ReactElement {
  return (
    <ProfileLink author={author}>
      <Monster seed={author?.monsterSeed} />
      <NativeView flexShrink={1}>
        <AppText kind="label" fontSize={15} color={author ? "$heading" : "$secondary"} numberOfLines={1}>
          {nameOf(author)}
        </AppText>
        {detail !== undefined && <AppText kind="meta">{detail}</AppText>}
      </NativeView>
    </ProfileLink>
  );
}
