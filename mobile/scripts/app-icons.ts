import path from "node:path";

import { drawMascot, mascotScene } from "@tenvotes/contract/monster";
import { colors } from "@tenvotes/contract/tokens";
import sharp from "sharp";

export const WEB_ICONS = [
  { src: "/icons/192.png", size: 192, purpose: "any" },
  { src: "/icons/512.png", size: 512, purpose: "any" },
  { src: "/icons/maskable.png", size: 512, purpose: "maskable" },
];

// Android crops the outer third of an adaptive icon and of the splash picture.
const MARK = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-81 -31 162 162"><clipPath id="round"><circle cy="50" r="54"/></clipPath><g clip-path="url(#round)">${mascotScene()}</g></svg>`;

// A mask leaves at least a circle of four fifths of the side.
const MASKABLE = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-62 -16 124 124"><rect x="-62" y="-16" width="124" height="124" fill="${colors.brand}"/>${mascotScene()}</svg>`;

async function writePicture(file: string, svg: string, size = 1024): Promise<void> {
  await sharp(Buffer.from(svg)).resize(size).png().toFile(file);
}

export async function drawAppIcons(folder: string): Promise<void> {
  await writePicture(path.join(folder, "icon.png"), drawMascot());
  await writePicture(path.join(folder, "mark.png"), MARK);
}

export async function drawWebIcons(folder: string): Promise<void> {
  for (const { src, size, purpose } of WEB_ICONS) {
    await writePicture(path.join(folder, src), purpose === "maskable" ? MASKABLE : drawMascot(), size);
  }
  await writePicture(path.join(folder, "icons/apple-touch.png"), drawMascot(), 180);
}
