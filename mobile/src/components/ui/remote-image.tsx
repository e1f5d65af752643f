import { Image } from "expo-image";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { colors } from "@/theme/tokens";

export interface RemoteImageProps {
  url: string;
  /** A smaller copy, to show until `url` has loaded. */
  previewUrl?: string;
  label: string;
  /** Fills the width from the top, and loses what does not fit below. */
  cropped?: boolean;
  onError: () => void;
}

/** Fills its parent, which has the picture's shape. */
export function RemoteImage({ url, previewUrl, label, cropped, onError }: RemoteImageProps): ReactElement {
  return (
    <Image
      source={url}
      placeholder={previewUrl}
      placeholderContentFit="contain"
      contentFit={cropped ? "cover" : "contain"}
      contentPosition={cropped ? "top" : "center"}
      accessibilityLabel={label}
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.paper }]}
      onError={onError}
    />
  );
}
