import type { ReactElement } from "react";
import { Text } from "react-native";

import { fonts } from "@/theme/fonts";
import type { IconName } from "@/theme/icon-names";
import { colors, type ColorName } from "@/theme/tokens";

import glyphs from "../../../assets/generated/glyphs.json";

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

export function Icon({ name, size = 22, color = "secondary" }: IconProps): ReactElement {
  return (
    <Text
      aria-hidden
      selectable={false}
      allowFontScaling={false}
      style={{ fontFamily: fonts.icons, fontSize: size, lineHeight: size, width: size, color: colors[color] }}
    >
      {String.fromCodePoint(glyphs[name])}
    </Text>
  );
}
