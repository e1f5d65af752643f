import { LARGE_PICTURE, type Picture } from "@tenvotes/contract";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/ui/app-text";
import { Badge } from "@/components/ui/badge";
import { Box } from "@/components/ui/layout";
import { RemoteImage } from "@/components/ui/remote-image";
import { Touchable } from "@/components/ui/touchable";
import { serverUrl } from "@/config/server-address";

import { PictureViewer } from "./picture-viewer";

/** Its box has the picture's shape before it loads, so that the text under it never jumps. */
export function ArticlePicture({ picture, alt }: { picture: Picture; alt: string }): ReactElement {
  const { t } = useTranslation();
  const [opened, setOpened] = useState(false);
  const [failed, setFailed] = useState(false);
  const name = alt || t("article.picture");
  const label = t("article.openPicture", { name });
  const box = { maxWidth: Math.min(picture.width, LARGE_PICTURE.width), aspectRatio: picture.width / picture.height };
  return (
    <>
      <Touchable
        aria-label={picture.isLarge ? `${label}. ${t("article.inColour")}` : label}
        width="100%"
        alignSelf="center"
        overflow="hidden"
        borderRadius="$cardCorner"
        backgroundColor="$row"
        {...box}
        onPress={() => setOpened(true)}
      >
        {failed ? (
          <AppText kind="note" textAlign="center" padding={12}>
            {t("article.pictureFailed")}
          </AppText>
        ) : (
          <RemoteImage url={serverUrl(picture.displayUrl)} label={name} onError={() => setFailed(true)} />
        )}
        {picture.isLarge && (
          <Box position="absolute" right={8} bottom={8}>
            <Badge text={t("article.inColour")} />
          </Box>
        )}
      </Touchable>
      {opened && <PictureViewer picture={picture} name={name} onClose={() => setOpened(false)} />}
    </>
  );
}
