import path from "node:path";

import { drawMascot, mascotScene } from "@tenvotes/contract/monster";
import sharp from "sharp";

async function writePicture(file: string, svg: string): Promise<void> {
  await sharp(Buffer.from(svg)).resize(1024).png().toFile(file);
}

export async function drawAppIcons(folder: string): Promise<void> {
  await writePicture(path.join(folder, "icon.png"), drawMascot());
  // Android crops the outer third of an adaptive icon and of the splash picture.
  const inCircle = `<clipPath id="round"><circle cy="50" r="54"/></clipPath><g clip-path="url(#round)">${mascotScene()}</g>`;
  const mark = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-81 -31 162 162">${inCircle}</svg>`;
  await writePicture(path.join(folder, "mark.png"), mark);
}
