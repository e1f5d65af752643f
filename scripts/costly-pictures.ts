import { randomBytes } from "node:crypto";

import sharp, { type Sharp } from "sharp";

type Make = () => Promise<Sharp> | Sharp;

function blank(width: number, height: number, channels: 3 | 4 = 3): Sharp {
  return sharp({ create: { width, height, channels, background: "#d0202080" } });
}

/** Small when packed without loss, and huge when encoded anew. */
function tiled(width: number, height: number, channels: 3 | 4): Sharp {
  const tile = sharp(randomBytes(64 * 64 * channels), { raw: { width: 64, height: 64, channels } });
  return tile.extend({ right: width - 64, bottom: height - 64, extendWith: "repeat" });
}

function turned(picture: Sharp): Sharp {
  return picture.withMetadata({ orientation: 6 });
}

async function grainy(): Promise<Sharp> {
  const noise = { type: "gaussian", mean: 128, sigma: 40 } as const;
  const grain = sharp({ create: { width: 1600, height: 1200, channels: 3, background: "grey", noise } });
  return sharp(await grain.png().toBuffer()).resize(4000, 3000);
}

export async function turnedPhoto(): Promise<Sharp> {
  return turned(await grainy()).jpeg({ quality: 95 });
}

const FULL_PROGRESSIVE = { progressive: true, chromaSubsampling: "4:4:4" };
const LOSSLESS = { lossless: true, effort: 1 };

/** Of 12 megapixels and 5 to 10 MB each. */
export const PHOTOS: Record<string, Make> = {
  "turned JPEG": turnedPhoto,
  "turned progressive JPEG": async () => turned(await grainy()).jpeg({ quality: 92, ...FULL_PROGRESSIVE }),
  "interlaced PNG": async () =>
    (await grainy()).threshold(128, { greyscale: false }).ensureAlpha().png({ progressive: true }),
  WebP: async () => (await grainy()).webp({ quality: 95, effort: 0 }),
};

/** Each is about the largest of its kind that the server takes, or that it stores in a costly way. */
export const EXTREMES: Record<string, Make> = {
  "wide JPEG": () => blank(20_000, 3200).jpeg(),
  "turned noisy JPEG": () => turned(tiled(3200, 20_000, 3)).jpeg({ quality: 12 }),
  "progressive JPEG": () => tiled(7600, 7600, 3).jpeg({ quality: 8, ...FULL_PROGRESSIVE }),
  "large turned progressive JPEG": () => turned(blank(6350, 6350)).jpeg(FULL_PROGRESSIVE),
  "subsampled progressive JPEG": () => blank(8000, 8000).jpeg({ progressive: true }),
  "progressive CMYK JPEG": () => blank(6650, 6650).toColourspace("cmyk").jpeg(FULL_PROGRESSIVE),
  "wide 16-bit PNG": () => blank(20_000, 3200, 4).toColourspace("rgb16").png(),
  "interlaced 16-bit PNG": () => blank(6650, 6650, 4).toColourspace("rgb16").png({ progressive: true }),
  "turned interlaced 16-bit PNG": () =>
    turned(blank(4300, 4300, 4))
      .toColourspace("rgb16")
      .png({ progressive: true }),
  "turned tiled PNG": () => turned(tiled(6850, 6850, 4)).png(),
  "tall tiled PNG": () => tiled(1000, 20_000, 4).png(),
  "small turned tiled WebP": () => turned(tiled(4400, 4400, 3)).webp(LOSSLESS),
  "tiled WebP": () => tiled(4200, 5450, 3).webp(LOSSLESS),
  "transparent tiled WebP": () => tiled(1000, 2500, 4).webp(LOSSLESS),
  "narrow transparent tiled WebP": () => tiled(1000, 16_383, 4).webp(LOSSLESS),
  "tall transparent tiled WebP": () => tiled(3700, 16_383, 4).webp(LOSSLESS),
  "turned tiled WebP": () => turned(tiled(5750, 5750, 3)).webp(LOSSLESS),
};
