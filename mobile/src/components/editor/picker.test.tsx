import { screen, waitFor } from "@testing-library/react-native";
import { launchImageLibraryAsync } from "expo-image-picker";

import { pictureCalls } from "@/services/pictures";
import { community, fill, openApp, press, see } from "@/testing/app";

jest.mock("expo-image-picker", () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock("expo-image-manipulator", () => ({
  SaveFormat: { JPEG: "jpeg", PNG: "png" },
  ImageManipulator: {
    manipulate: (uri) => ({
      renderAsync: async () => ({ saveAsync: async ({ format }) => ({ uri: `${uri}.${format}` }), release() {} }),
      release() {},
    }),
  },
}));

const PICTURE = {
  id: "p",
  width: 40,
  height: 30,
  bytes: 1,
  originalUrl: "/media/o",
  displayUrl: "/media/d",
  isLarge: false,
};
const upload = jest.spyOn(pictureCalls, "upload").mockResolvedValue(PICTURE);

async function pressImage() {
  upload.mockClear();
  await openApp("/editor", await community.join("anna"));
  await fill("Body", "The roof");
  await press("Image");
}

test("a HEIC photo from the picker is sent as JPEG, and takes its place in the text", async () => {
  const photo = {
    uri: "file:///IMG_1.HEIC",
    fileName: "IMG_1.HEIC",
    mimeType: "image/heic",
    width: 4032,
    height: 3024,
  };
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets: [photo] });
  await pressImage();
  await waitFor(() => expect(screen.getByLabelText("Body")).toHaveDisplayValue("The roof\n\n![](/media/d)\n\n"));
  expect(upload.mock.calls[0][0]).toMatchObject({ uri: "file:///IMG_1.HEIC.jpeg", type: "image/jpeg" });
});

test("a picker that fails says so, and the text stays as it was", async () => {
  jest.mocked(launchImageLibraryAsync).mockRejectedValue(new Error("Cannot load representation"));
  await pressImage();
  await see(/could not be read as a picture/);
  expect(screen.getByLabelText("Body")).toHaveDisplayValue("The roof");
  expect(upload).not.toHaveBeenCalled();
});
