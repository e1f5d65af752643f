import sharp from "sharp";

import { bodyOf, type Client } from "./client";

export function plain(width: number, height: number, background = "#d02020") {
  return sharp({ create: { width, height, channels: 4, background } });
}

export async function uploadPlain(client: Client) {
  return bodyOf(client.upload(await plain(8, 8).png().toBuffer()));
}

export function showing(...pictures: { displayUrl: string }[]) {
  return pictures.map((picture) => `![a picture](${picture.displayUrl})`).join("\n\n");
}

/** Red, green, blue and alpha, as the file stores them and with no regard to its orientation tag. */
export async function pixelAt(file: Buffer, left: number, top: number) {
  const pixel = sharp(file).extract({ left, top, width: 1, height: 1 }).toColourspace("srgb").ensureAlpha();
  return [...(await pixel.raw().toBuffer())];
}
