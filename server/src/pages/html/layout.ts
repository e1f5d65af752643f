import type { PageData } from "@tenvotes/contract";
import { colors } from "@tenvotes/contract/tokens";

import { markup, raw, type Content } from "../markup";
import { previewTags, type Preview } from "./head";
import { HIDE_GUESTS_LIST, START_APP } from "./scripts";
import { styleSheet } from "./styles";
import type { WebBuild } from "./web-build";

export interface PageParts {
  preview: Preview;
  bar: Content;
  main: Content;
  /** Without it the app is not loaded, and the page stays as it is. */
  data?: PageData;
}

/** With no `<` in it, no text can end the element or open a comment. */
function embeddedJson(data: PageData): Content {
  return markup`<script type="application/json">${raw(JSON.stringify(data).replaceAll("<", "\\u003c"))}</script>`;
}

export function pageBytes({ preview, bar, main, data }: PageParts, web: WebBuild, publicUrl: string): Buffer {
  const hasApp = data !== undefined && web.scripts.length > 0;
  const page = markup`<!doctype html>
<html lang="${preview.language}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content">
<meta name="color-scheme" content="dark">
<meta name="theme-color" content="${colors.topBar}">
${previewTags(preview, publicUrl)}
${raw(web.links)}
<style>${raw(styleSheet(web.fonts))}</style>
${hasApp && markup`<script>${raw(HIDE_GUESTS_LIST)}</script>`}
</head>
<body>
<div class="served"><header><div class="column">${bar}</div></header><main class="column">${main}</main></div>
<div id="root"></div>
${hasApp && [embeddedJson(data), markup`<script data-app="${web.scripts.join(" ")}">${raw(START_APP)}</script>`]}
</body>
</html>
`;
  return Buffer.from(page.toString());
}
