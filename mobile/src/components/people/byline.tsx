import type { Author } from "@tenvotes/contract";
import { router } from "expo-router";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Tap } from "@/components/ui/tap";
import { Words } from "@/components/ui/words";
import { nameOf } from "@/utils/names";
import { profileRoute } from "@/utils/routes";

import { Monster } from "./monster";

interface ProfileLinkProps {
  author: Author | null;
  /** Needed where the content has no name to read out. */
  labelled?: boolean;
  children: ReactNode;
}

export function ProfileLink({ author, labelled, children }: ProfileLinkProps): ReactElement {
  const { t } = useTranslation();
  if (!author) return <View style={styles.link}>{children}</View>;
  return (
    <Tap
      role="link"
      aria-label={labelled ? t("common.profileOf", { name: author.username }) : undefined}
      style={styles.link}
      onPress={() => router.push(profileRoute(author.username))}
    >
      {children}
    </Tap>
  );
}

/** Monster and name, which lead to the profile, with a line of detail under the name. */
export function Byline({ author, detail }: { author: Author | null; detail?: string }): ReactElement {
  return (
    <ProfileLink author={author}>
      <Monster seed={author?.monsterSeed} />
      <View style={styles.words}>
        <Words kind="label" fontSize={15} color={author ? "$heading" : "$secondary"} numberOfLines={1}>
          {nameOf(author)}
        </Words>
        {detail !== undefined && <Words kind="meta">{detail}</Words>}
      </View>
    </ProfileLink>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "flex-start",
    gap: 10,
    flexShrink: 1,
    maxWidth: "100%",
  },
  words: { flexShrink: 1 },
});
