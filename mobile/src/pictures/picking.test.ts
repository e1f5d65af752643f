import { LIMITS } from "@tenvotes/contract";

import { fitPicture } from "./picking";

/** A file's address tells its size: `<bytes>.<type>`. A redrawn pixel weighs half a byte. */
jest.mock("expo-file-system", () => ({
  File: jest.fn((uri) => ({ size: parseInt(uri) })),
}));
jest.mock("expo-image-manipulator", () => ({
  SaveFormat: { JPEG: "jpeg", PNG: "png" },
  ImageManipulator: {
    manipulate() {
      let width = mockPicked.width;
      const saveAsync = async ({ format }) => ({
        uri: `${Math.floor((width * width * mockPicked.height) / mockPicked.width / 2)}.${format}`,
      });
      return {
        resize: (size) => void (width = size.width),
        renderAsync: async () => ({ saveAsync, release() {} }),
        release() {},
      };
    },
  },
}));

let mockPicked;

async function fitted(mimeType, bytes, width, height) {
  mockPicked = { uri: `${bytes}.picked`, mimeType, width, height };
  return (await fitPicture(mockPicked)) as { uri: string; type: string };
}

test("a picture within the limits goes as it is", async () => {
  expect(await fitted("image/webp", LIMITS.pictureBytes, 8000, 8000)).toMatchObject({ uri: "10485760.picked" });
});

test("HEIC becomes a JPEG of the same size", async () => {
  expect(await fitted("image/heic", 2_000_000, 4000, 3000)).toMatchObject({ uri: "6000000.jpeg", type: "image/jpeg" });
});

test.each([
  ["image/jpeg", 30_000_000, 8000, 6000],
  ["image/png", 1_000_000, 16_000, 12_000],
])("an %s past the limits shrinks no further than it must, in its own format", async (type, bytes, width, height) => {
  const file = await fitted(type, bytes, width, height);
  expect(file.type).toBe(type);
  expect(parseInt(file.uri)).toBeLessThanOrEqual(LIMITS.pictureBytes);
  expect(parseInt(file.uri)).toBeGreaterThan(LIMITS.pictureBytes / 2);
});

test("a panorama past the longest side is scaled down to it", async () => {
  expect(await fitted("image/jpeg", 1_000_000, 40_000, 100)).toMatchObject({ uri: "500000.jpeg" });
});
