import { LARGE_PICTURE, type Picture } from "@tenvotes/contract";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";

import { Badge } from "@/components/ui/badge";
import { Box } from "@/components/ui/layout";
import { NativeView } from "@/components/ui/native";
import { RemoteImage } from "@/components/ui/remote-image";
import { Touchable } from "@/components/ui/touchable";
import { serverUrl } from "@/config/server-address";
import { sizes } from "@/theme/tokens";

import { PictureFailure } from "./picture-failure";
import { PictureViewer } from "./picture-viewer";

const TALLEST_IN_SCREENS = 1.5;
const FRAME = { overflow: "hidden", borderRadius: "$cardCorner", backgroundColor: "$row" } as const;

/** Its box has the picture's shape before it loads, so that the text under it never jumps. */
export function ArticlePicture({ picture, alt }: { picture: Picture; alt: string }): ReactElement {
  const { t } = useTranslation();
  const screen = useWindowDimensions();
  const [opened, setOpened] = useState(false);
  const [failed, setFailed] = useState(false);
  const name = alt || t("article.picture");
  const aspectRatio = picture.width / picture.height;
  const maxWidth = Math.min(picture.width, LARGE_PICTURE.width);
  const maxHeight = screen.height * TALLEST_IN_SCREENS;
  const fullHeight = Math.min(maxWidth, Math.min(screen.width, sizes.column) - 2 * sizes.gutter) / aspectRatio;
  const cropped = fullHeight > maxHeight;
  const hint = cropped ? t("article.seeWhole") : picture.isLarge && t("article.inColour");

  if (failed) {
    return (
      <NativeView {...FRAME} minHeight={Math.min(fullHeight, maxHeight)}>
        <PictureFailure onRetry={() => setFailed(false)} />
      </NativeView>
    );
  }
  return (
    <>
      <Touchable
        {...FRAME}
        aria-label={[t("article.openPicture", { name }), hint].filter(Boolean).join(". ")}
        width="100%"
        maxWidth={maxWidth}
        maxHeight={maxHeight}
        alignSelf="center"
        onPress={() => setOpened(true)}
      >
        {/* Yoga takes a height from the width before `maxWidth` clamps it, so the shape is a node of its own. */}
        <NativeView width="100%" aspectRatio={aspectRatio} />
        <RemoteImage
          url={serverUrl(picture.displayUrl)}
          label={name}
          cropped={cropped}
          onError={() => setFailed(true)}
        />
        {hint && (
          <Box position="absolute" right={8} bottom={8}>
            <Badge text={hint} />
          </Box>
        )}
      </Touchable>
      {opened && <PictureViewer picture={picture} name={name} onClose={() => setOpened(false)} />}
    </>
  );
}
