import { atomRoute, PRODUCT_NAME, type Author, type Language } from "@tenvotes/contract";

import { markup, type Content } from "../markup";
import { BITMAP_SIDE, monsterRoute } from "../monsters";

export interface PreviewImage {
  route: string;
  width: number;
  height: number;
}

/** What search engines, chat apps and feed readers learn of a page. */
export interface Preview {
  language: Language;
  title: string;
  description: string;
  /** Its canonical address, without the origin. A page with none is not indexed. */
  route?: string;
  picture?: PreviewImage;
  /** Their monster stands in for a picture. */
  author?: Author | null;
  /** Announced before the community's. */
  feed?: { title: string; route: string };
  /** More of Open Graph's properties. */
  properties?: [name: string, content: string | null][];
  type?: "article" | "profile";
}

const LOCALES = { en: "en_GB", ru: "ru_RU" };

export function previewTags(preview: Preview, publicUrl: string): Content {
  const { title, description, route, picture, feed, properties = [] } = preview;
  const image = picture ?? { route: monsterRoute(preview.author, "png"), width: BITMAP_SIDE, height: BITMAP_SIDE };
  const shared = { title, description, image: publicUrl + image.route };
  const openGraph = {
    ...shared,
    "image:width": image.width,
    "image:height": image.height,
    type: preview.type ?? "website",
    url: route && publicUrl + route,
    locale: LOCALES[preview.language],
    site_name: PRODUCT_NAME,
  };
  const twitter = { card: picture ? "summary_large_image" : "summary", ...shared };
  return [
    markup`<title>${title}${title !== PRODUCT_NAME && ` · ${PRODUCT_NAME}`}</title>`,
    markup`<meta name="description" content="${description}">`,
    route ? markup`<link rel="canonical" href="${publicUrl + route}">` : markup`<meta name="robots" content="noindex">`,
    [...Object.entries(openGraph).map(([name, content]) => [`og:${name}`, content]), ...properties].map(
      ([name, content]) => content && markup`<meta property="${name}" content="${content}">`,
    ),
    Object.entries(twitter).map(([name, content]) => markup`<meta name="twitter:${name}" content="${content}">`),
    [feed, { title: PRODUCT_NAME, route: atomRoute() }].map(
      (link) =>
        link &&
        markup`<link rel="alternate" type="application/atom+xml" title="${link.title}" href="${publicUrl + link.route}">`,
    ),
  ];
}
