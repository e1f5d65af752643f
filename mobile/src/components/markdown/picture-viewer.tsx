import type { Picture } from "@tenvotes/contract";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Modal, useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { IconButton } from "@/components/ui/button";
import { Box, Row } from "@/components/ui/layout";
import { Scroll } from "@/components/ui/native";
import { RemoteImage } from "@/components/ui/remote-image";
import { serverUrl } from "@/config/server-address";

import { PictureFailure } from "./picture-failure";

const ZOOM = 3;

interface PictureViewerProps {
  picture: Picture;
  name: string;
  onClose: () => void;
}

/** The original, in colour and over the whole screen. */
export function PictureViewer({ picture, name, onClose }: PictureViewerProps): ReactElement {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const screen = useWindowDimensions();
  const [zoomed, setZoomed] = useState(false);
  const [failed, setFailed] = useState(false);
  const whole = Math.min(screen.width / picture.width, screen.height / picture.height);
  // A very tall picture is a sliver when whole, so zooming gives it at least the screen's width.
  const scale = zoomed ? Math.max(whole * ZOOM, screen.width / picture.width) : whole;
  return (
    <Modal statusBarTranslucent navigationBarTranslucent aria-label={name} onRequestClose={onClose}>
      <Scroll maximumZoomScale={ZOOM} backgroundColor="$tabBar" content={{ flexGrow: 1 }}>
        <Scroll horizontal tabIndex={0} content={{ flexGrow: 1, alignItems: "center", justifyContent: "center" }}>
          {failed ? (
            <PictureFailure onRetry={() => setFailed(false)} />
          ) : (
            <Box width={picture.width * scale} height={picture.height * scale}>
              <RemoteImage
                url={serverUrl(picture.originalUrl)}
                previewUrl={serverUrl(picture.displayUrl)}
                label={name}
                onError={() => setFailed(true)}
              />
            </Box>
          )}
        </Scroll>
      </Scroll>
      <Box position="absolute" top={top + 8} right={8}>
        <Row borderRadius="$pillCorner" backgroundColor="$panel">
          <IconButton
            icon={zoomed ? "contract-outline" : "expand-outline"}
            label={t(zoomed ? "article.zoomOut" : "article.zoomIn")}
            onPress={() => setZoomed(!zoomed)}
          />
          <IconButton icon="close" label={t("common.close")} onPress={onClose} />
        </Row>
      </Box>
    </Modal>
  );
}
