import sharp from "sharp";
import { expect, test } from "vitest";

import { bodyOf, outcome } from "../testing/client";
import { openCommunity } from "../testing/community";
import { pixelAt, plain } from "../testing/pictures";

async function openUploader() {
  const anna = await (await openCommunity()).join("anna");
  async function uploadAndFetch(file: Buffer) {
    const picture = await bodyOf(anna.upload(file));
    const [original, display] = await Promise.all(
      [picture.originalUrl, picture.displayUrl].map((url) => anna.send("GET", url)),
    );
    return { picture, original: original.bytes, display: display.bytes, headers: display.headers };
  }
  return { anna, uploadAndFetch };
}

async function paddedJpeg(bytes: number) {
  const jpeg = await plain(20, 20).jpeg().toBuffer();
  return Buffer.concat([jpeg], bytes);
}

test.each(["jpeg", "png", "webp"] as const)(
  "a wide %s is shown grey at 1000 px, and its original keeps colour and size",
  async (format) => {
    const { uploadAndFetch } = await openUploader();
    const file = await plain(3000, 300).toFormat(format).toBuffer();
    const { picture, original, display, headers } = await uploadAndFetch(file);

    expect(picture).toMatchObject({ width: 3000, height: 300, bytes: file.length, isLarge: true });
    expect(await sharp(original).metadata()).toMatchObject({ format, width: 3000 });
    expect(await sharp(display).metadata()).toMatchObject({ format, width: 1000, height: 100 });
    const [red, green] = await pixelAt(original, 5, 5);
    expect(red - green).toBeGreaterThan(150);
    expect(new Set((await pixelAt(display, 5, 5)).slice(0, 3)).size).toBe(1);
    expect(headers).toMatchObject({ "content-type": `image/${format}`, "x-content-type-options": "nosniff" });
  },
);

test("large begins past 1000 px of upright width or past 300 KB", async () => {
  const { anna } = await openUploader();
  const cases = [
    [plain(1000, 1200).jpeg().toBuffer(), false],
    [plain(1001, 10).jpeg().toBuffer(), true],
    [plain(1200, 800).withMetadata({ orientation: 6 }).jpeg().toBuffer(), false],
    [paddedJpeg(300 * 1024), false],
    [paddedJpeg(300 * 1024 + 1), true],
  ] as const;
  for (const [file, isLarge] of cases) expect(await bodyOf(anna.upload(await file))).toMatchObject({ isLarge });
});

test("all eight orientations come out upright and unmirrored in both copies", async () => {
  const { uploadAndFetch } = await openUploader();
  // The corner in which a file of each orientation stores the viewer's top left.
  const corners = [
    "northwest",
    "northeast",
    "southeast",
    "southwest",
    "northwest",
    "southwest",
    "southeast",
    "northeast",
  ];
  const mark = await plain(10, 10, "black").png().toBuffer();
  for (const [index, gravity] of corners.entries()) {
    const stored = index < 4 ? plain(60, 30, "white") : plain(30, 60, "white");
    const file = await stored
      .composite([{ input: mark, gravity }])
      .withMetadata({ orientation: index + 1 })
      .jpeg()
      .toBuffer();
    const { picture, original, display } = await uploadAndFetch(file);
    expect(picture).toMatchObject({ width: 60, height: 30 });
    for (const copy of [original, display])
      expect((await pixelAt(copy, 3, 3))[0], `orientation ${index + 1}`).toBeLessThan(40);
  }
});

test("no location or camera leaves the server, even in a small picture", async () => {
  const { uploadAndFetch } = await openUploader();
  const exif = { IFD0: { Make: "SecretCam" }, IFD3: { GPSLatitudeRef: "N", GPSLatitude: "51/1 30/1 3230/100" } };
  const file = await plain(640, 480).withExif(exif).jpeg().toBuffer();
  expect(file.includes("SecretCam")).toBe(true);
  const { original, display } = await uploadAndFetch(file);
  for (const copy of [original, display]) expect((await sharp(copy).metadata()).exif).toBeUndefined();
});

test.each([200, 1200])("black lines on transparency, %i px wide, are shown on white", async (width) => {
  const { uploadAndFetch } = await openUploader();
  const line = await plain(width, 12, "black").png().toBuffer();
  const file = await plain(width, 100, "#00000000")
    .composite([{ input: line, gravity: "north" }])
    .png()
    .toBuffer();
  const { original, display } = await uploadAndFetch(file);
  expect([await pixelAt(display, 5, 2), await pixelAt(display, 5, 50)]).toEqual([
    [0, 0, 0, 255],
    [255, 255, 255, 255],
  ]);
  expect((await pixelAt(original, 5, 50))[3]).toBe(0);
});

test("other formats and damaged files are refused, whatever they are named", async () => {
  const { anna } = await openUploader();
  const jpeg = await plain(800, 800).jpeg().toBuffer();
  const files = [
    Buffer.from("\0\0\0\x18ftypheic\0\0\0\0mif1heic", "latin1"),
    Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
    await plain(9, 9).gif().toBuffer(),
    await plain(9, 9).tiff().toBuffer(),
    jpeg.subarray(0, jpeg.length / 2),
    Buffer.alloc(0),
  ];
  for (const file of files) expect(await outcome(anna.upload(file))).toBe("415 unsupported_image");
});

test("10 MB and 64 million pixels are the limits", async () => {
  const { anna } = await openUploader();
  expect(await outcome(anna.upload(await paddedJpeg(10_485_760)))).toBe("201");
  expect(await outcome(anna.upload(await paddedJpeg(10_485_761)))).toBe("413 too_large");

  const huge = await plain(16, 16).jpeg().toBuffer();
  const frame = huge.indexOf(Buffer.from([0xff, 0xc0]));
  huge.writeUInt16BE(8000, frame + 5);
  huge.writeUInt16BE(8001, frame + 7);
  expect(await outcome(anna.upload(huge))).toBe("413 too_large");
});
