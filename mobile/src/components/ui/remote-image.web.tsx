import { useState, type ReactElement } from "react";

import { colors } from "@/theme/tokens";

import type { RemoteImageProps } from "./remote-image";

const FILL = { position: "absolute", inset: 0, width: "100%", height: "100%", objectFit: "contain" } as const;
const CROPPED = { objectFit: "cover", objectPosition: "top" } as const;

export function RemoteImage({ url, previewUrl, label, cropped, onError }: RemoteImageProps): ReactElement {
  const [loaded, setLoaded] = useState(false);
  const waiting = previewUrl ? `center / contain no-repeat url("${previewUrl}")` : undefined;
  return (
    <img
      src={url}
      alt={label}
      loading="lazy"
      style={{ ...FILL, ...(cropped && CROPPED), background: loaded ? colors.paper : waiting }}
      onLoad={() => setLoaded(true)}
      onError={onError}
    />
  );
}
