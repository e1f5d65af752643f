import { waitFor } from "@testing-library/react-native";
import { EXPORTS_PER_HOUR } from "@tenvotes/contract";
import { fetch } from "expo/fetch";
import { File } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import { community, openApp, press, see, seeNo } from "@/testing/app";

jest.mock("expo/fetch", () => ({ fetch: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

const MEGABYTE = new Uint8Array(1024 * 1024);

/** The phone's streaming fetch, onto the stand-in. After the real bytes comes whatever `readMore` gives. */
function answerExports(readMore = async (_signal): Promise<object> => ({ done: true })) {
  jest.mocked(fetch).mockImplementation(async (url, { headers, signal }) => {
    const reply = await community.app.inject({ url: url.replace("http://stand-in", ""), headers: { ...headers } });
    const chunks = [{ value: new Uint8Array(reply.rawPayload) }];
    const read = async () => chunks.shift() ?? readMore(signal);
    return {
      ok: reply.statusCode === 200,
      status: reply.statusCode,
      text: async () => reply.body,
      body: { getReader: () => ({ read }) },
    };
  });
}

async function openSettings() {
  const anna = await community.join("anna");
  await anna.publish({ body: "Words to take along." });
  jest.mocked(shareAsync).mockClear();
  await openApp("/settings", anna);
  await see(/anna@example\.org/);
}

test("an export is saved to a file and handed to the share sheet, until the hour's limit says when to return", async () => {
  answerExports();
  await openSettings();
  for (let count = 1; count <= EXPORTS_PER_HOUR; count++) {
    await press("Export");
    await waitFor(() => expect(shareAsync).toHaveBeenCalledTimes(count));
    await see("Your export is downloaded.");
  }
  const [uri, options] = jest.mocked(shareAsync).mock.lastCall;
  expect([uri, options.mimeType]).toEqual([expect.stringMatching(/tenvotes-anna-[\d-]+\.zip$/), "application/zip"]);
  expect(Buffer.from(await new File(uri).bytes()).toString()).toMatch(/^PK.*Words to take along\./s);

  await press("Export");
  await see(/Try again in 60 min/);
  expect(new File(uri).exists).toBe(false);
});

test("an export shows its progress, and one that is cancelled or cut off is not shared", async () => {
  const more = [{ value: MEGABYTE }, { value: MEGABYTE }];
  answerExports(async (signal) => more.shift() ?? new Promise((_, reject) => signal.addEventListener("abort", reject)));
  await openSettings();
  await press("Export");
  await see("Downloading: 2 MB");
  await press("Cancel");
  await seeNo(/Downloading/);
  await seeNo(/offline/);

  answerExports(() => Promise.reject(new TypeError("Network request failed")));
  await press("Export");
  await see(/offline/);
  expect(shareAsync).not.toHaveBeenCalled();
});
