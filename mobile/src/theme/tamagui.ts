import { createFont, createTamagui, createTokens } from "@tamagui/core";

import { fonts } from "./fonts";
import { colors, radii, sizes } from "./tokens";

export const tamagui = createTamagui({
  // A colour wins over a radius or a size of the same name, so no name is used twice.
  tokens: createTokens({
    color: colors,
    radius: {
      panelCorner: radii.panel,
      toastCorner: radii.toast,
      buttonCorner: radii.button,
      rowCorner: radii.row,
      cardCorner: radii.card,
      pillCorner: radii.pill,
      true: radii.row,
    },
    size: {
      column: sizes.column,
      touch: sizes.touch,
      writeButton: sizes.writeButton,
      topBarHeight: sizes.topBar,
      true: sizes.touch,
    },
    space: { gutter: sizes.gutter, true: sizes.gutter },
    zIndex: { true: 0 },
  }),
  themes: { dark: { background: colors.page, color: colors.text } },
  fonts: {
    body: createFont({ family: fonts.regular, size: { true: 15 } }),
    bold: createFont({ family: fonts.bold, size: { true: 15 } }),
    heavy: createFont({ family: fonts.heavy, size: { true: 15 } }),
  },
  settings: { defaultFont: "body", disableSSR: true, defaultPosition: "relative", styleCompat: "react-native" },
});

type Config = typeof tamagui;

declare module "@tamagui/core" {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- how Tamagui learns the tokens' names
  interface TamaguiCustomConfig extends Config {}
}
