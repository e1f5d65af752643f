import { createHash } from "node:crypto";
import { deflateSync } from "node:zlib";

import fc from "fast-check";
import sharp from "sharp";
import { expect, test } from "vitest";

import { bodyOf, outcome } from "../testing/client";
import { openWithArticle } from "../testing/community";
import { pixelAt, plain } from "../testing/pictures";
import { stripMetadata, trimForDecoding } from "./chunks";
import { convertPicture } from "./convert";
import { encodingsFor } from "./encodings";
import { inspectUpload } from "./inspect";

const EXIF = { IFD0: { Make: "SecretCam" } };

function tiledNoise(width: number, height: number, channels: 3 | 4, side: number) {
  const noise = createHash("shake128", { outputLength: side * side * channels }).digest();
  const tile = sharp(noise, { raw: { width: side, height: side, channels } });
  return tile.extend({ right: width - side, bottom: height - side, extendWith: "repeat" });
}

function pngChunk(name: string, content: Buffer) {
  const length = Buffer.alloc(4);
  length.writeUInt32BE(content.length);
  return Buffer.concat([length, Buffer.from(name), content, Buffer.alloc(4)]);
}

test.each([
  ["WebP", () => tiledNoise(3800, 5900, 3, 64).withExif(EXIF).webp({ lossless: true, effort: 1 }), 3800, 5900],
  ["JPEG", () => tiledNoise(6000, 6000, 3, 64).withExif(EXIF).jpeg({ quality: 20 }), 6000, 6000],
])(
  "a %s that would grow when encoded anew takes at most 20 MB",
  { timeout: 120_000 },
  async (_, make, width, height) => {
    const { anna } = await openWithArticle();
    const { originalUrl, displayUrl } = await bodyOf(anna.upload(await make().toBuffer()));
    const [original, display] = [
      (await anna.send("GET", originalUrl)).bytes,
      (await anna.send("GET", displayUrl)).bytes,
    ];
    expect(original.length + display.length).toBeLessThan(20_000_000);
    expect(await sharp(original).metadata()).toMatchObject({ width, height, channels: 3 });
    expect(original.includes("SecretCam")).toBe(false);
  },
);

test.each(["png", "webp"] as const)(
  "a %s without its metadata keeps every pixel and its transparency",
  async (format) => {
    const file = await tiledNoise(31, 31, 4, 9).withExif(EXIF).withXmp("<x>SecretCam</x>").toFormat(format).toBuffer();
    const stripped = stripMetadata(Buffer.concat([file, Buffer.from("SecretCam, after the end")]), format);
    expect(stripped.includes("SecretCam")).toBe(false);
    expect(await sharp(stripped).raw().toBuffer()).toEqual(await sharp(file).raw().toBuffer());
  },
);

test("a progressive JPEG of 64 megapixels is refused from its header only if its full colour would not fit in memory", async () => {
  const { db } = await openWithArticle();
  async function inspect(chromaSubsampling: string) {
    const file = await plain(16, 16).jpeg({ progressive: true, chromaSubsampling }).toBuffer();
    for (const at of [5, 7]) file.writeUInt16BE(8000, file.indexOf(Buffer.from([0xff, 0xc2])) + at);
    return inspectUpload(db, async () => file);
  }
  expect((await inspect("4:2:0")).header.samplesPerPixel).toBe(1.5);
  await expect(inspect("4:4:4")).rejects.toThrow("too_large");
});

test("a side that even the decoder refuses is too large, not damaged", async () => {
  const { anna } = await openWithArticle();
  const [png, jpeg] = [await plain(8, 8).png().toBuffer(), await plain(8, 8).jpeg().toBuffer()];
  png.writeUInt32BE(2_000_000_000, 16);
  jpeg.writeUInt16BE(65_535, jpeg.indexOf(Buffer.from([0xff, 0xc0])) + 7);
  for (const file of [png, jpeg]) expect(await outcome(anna.upload(file))).toBe("413 too_large");
});

test("every kind of picture has a way to be stored at 12 megapixels", () => {
  const yesOrNo = fc.boolean();
  const headers = fc.record({
    format: fc.constantFrom("jpeg", "png", "webp"),
    width: fc.integer({ min: 750, max: 16_000 }),
    channels: fc.integer({ min: 1, max: 4 }),
    isDeep: yesOrNo,
    hasAlpha: yesOrNo,
    hasProfile: yesOrNo,
    isProgressive: yesOrNo,
    isUpright: yesOrNo,
    isAnimated: yesOrNo,
  });
  fc.assert(
    fc.property(headers, ({ isDeep, ...header }) => {
      const bytesPerSample = isDeep && header.format === "png" ? 2 : 1;
      expect(
        encodingsFor(
          {
            ...header,
            bytesPerSample,
            samplesPerPixel: header.channels,
            metadataBytes: 100_000,
            height: 12e6 / header.width,
          } as never,
          false,
        ),
      ).not.toEqual([]);
    }),
    { seed: 1, numRuns: 2000 },
  );
});

test("a PNG's text and an oversized profile never reach the decoder", async () => {
  const png = await plain(8, 8).png().toBuffer();
  const packed = Buffer.concat([Buffer.from("name\0\0"), deflateSync(Buffer.alloc(7_000_000))]);
  const extras = ["iCCP", "zTXt", "zTXt"].map((name) => pngChunk(name, packed));
  expect(await trimForDecoding(Buffer.concat([png.subarray(0, 33), ...extras, png.subarray(33)]), "png")).toEqual(png);
});

test("an animation keeps its first frame, and the others never reach the decoder", async () => {
  const { anna } = await openWithArticle();
  const frames = await Promise.all(["red", "blue", "lime"].map((colour) => plain(20, 20, colour).png().toBuffer()));
  const file = await sharp(frames, { join: { animated: true } })
    .webp()
    .toBuffer();
  expect((await trimForDecoding(file, "webp")).toString("latin1").match(/ANMF/g)).toHaveLength(1);
  const { originalUrl } = await bodyOf(anna.upload(file));
  expect((await pixelAt((await anna.send("GET", originalUrl)).bytes, 5, 5))[0]).toBeGreaterThan(240);
});

test("a JPEG of endless scans, and a PNG of endless chunks, count as damaged", async () => {
  const { anna } = await openWithArticle();
  const jpeg = await plain(16, 16).jpeg({ progressive: true }).toBuffer();
  const scan = jpeg.subarray(jpeg.lastIndexOf(Buffer.from([0xff, 0xda])), -2);
  const png = await plain(8, 8).png().toBuffer();
  for (const pieces of [
    [jpeg.subarray(0, -2), ...Array(400).fill(scan), jpeg.subarray(-2)],
    [png.subarray(0, 33), ...Array(30_000).fill(pngChunk("tEXt", Buffer.alloc(0))), png.subarray(33)],
  ]) {
    expect(await outcome(anna.upload(Buffer.concat(pieces)))).toBe("415 unsupported_image");
  }
});

test("no damage to a file's bytes gets a 500", async () => {
  const { anna } = await openWithArticle();
  const small = plain(9, 9, "#ff000080").withMetadata({ orientation: 6 });
  const files = await Promise.all(
    (["jpeg", "png", "webp"] as const).map((format) => small.clone().toFormat(format).toBuffer()),
  );
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...files),
      fc.nat(80),
      fc.nat(255),
      fc.nat(2000),
      async (file, at, byte, length) => {
        const damaged = Buffer.from(file).fill(byte, at, at + 1);
        expect([201, 413, 415]).toContain((await anna.upload(damaged.subarray(0, length))).status);
      },
    ),
    { seed: 1, numRuns: 90 },
  );
});

test.each(["jpeg", "png", "webp"] as const)(
  "a stored %s original comes through an import untouched",
  async (format) => {
    const { db } = await openWithArticle();
    const file = await tiledNoise(40, 40, 4, 9).withExif(EXIF).toFormat(format).toBuffer();
    const first = { bytes: 400_000, digest: "first" };
    const { original } = await convertPicture(await inspectUpload(db, async () => file, first));
    expect(original.includes("SecretCam")).toBe(false);
    const again = await inspectUpload(db, async () => original, first);
    expect(again).toMatchObject({ ...first, isLarge: true });
    expect((await convertPicture(again)).original).toEqual(original);
  },
);
