import type { ReactElement } from "react";

/** One element where the shapes would be thirty, which counts in a list. */
export function SvgPicture({ svg }: { svg: string }): ReactElement {
  return (
    <img alt="" draggable={false} width="100%" height="100%" src={`data:image/svg+xml,${encodeURIComponent(svg)}`} />
  );
}
