import type { Author } from "@tenvotes/contract";
import { drawMonster } from "@tenvotes/contract/monster";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Icon } from "@/components/ui/icon";
import { Box } from "@/components/ui/layout";
import { NativeView } from "@/components/ui/native";
import { SvgPicture } from "@/components/ui/svg-picture";

/** A deleted user has no seed, and gets a blank. */
export const Monster = memo(function Monster({ seed, size = 40 }: { seed?: string; size?: number }): ReactElement {
  return (
    <NativeView
      aria-hidden
      width={size}
      height={size}
      overflow="hidden"
      alignItems="center"
      justifyContent="center"
      borderRadius="$pillCorner"
      backgroundColor="$border"
    >
      {seed === undefined ? <Icon name="person-outline" size={size / 2} /> : <SvgPicture svg={drawMonster(seed)} />}
    </NativeView>
  );
});

export function MonsterPortrait({ of, size }: { of: Author; size: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <Box
      alignSelf="center"
      padding={4}
      borderWidth={4}
      borderColor="$brand"
      borderRadius="$pillCorner"
      backgroundColor="$text"
    >
      <NativeView accessible role="img" aria-label={t("common.monsterOf", { name: of.username })}>
        <Monster seed={of.monsterSeed} size={size} />
      </NativeView>
    </Box>
  );
}
