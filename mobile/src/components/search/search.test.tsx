import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen } from "@testing-library/react-native";

import { community, fill, openApp, press, see, seeNo } from "@/testing/app";

beforeEach(async () => {
  const anna = await community.join("anna");
  await anna.publish({ title: "Morning", body: "We drank tea.", tags: ["drinks"] });
  await anna.publish({ title: "Вечер", body: "Мы читали книги." });
});

test("results stay until the next ones come, and a late answer never replaces a newer one", async () => {
  await openApp("/search?q=teas");
  await see("Morning");
  const late = community.network.holdAnswer("GET /api/search?q=nothing");
  await fill("Search", "nothing");
  await late.ready;
  await see("Morning");
  await fill("Search", "книга");
  await see("Вечер");
  await late.deliver();
  await seeNo("Morning");
  expect(screen.queryByText("No articles found")).toBeNull();
  await see("книги");
  expect((await AsyncStorage.getAllKeys()).join()).not.toContain("search");
});

test("a person that is found leads to their profile", async () => {
  await openApp("/search");
  await see("#drinks");
  await fill("Search", "@ann");
  await see("No articles found");
  await press("anna", "link");
  await see("Morning");
});

test("a search without a connection says so, and can be tried again", async () => {
  await openApp("/search?q=tea");
  await see("Morning");
  community.network.up = false;
  await fill("Search", "книга");
  await see("You're offline");
  await seeNo("Morning");
  community.network.up = true;
  await press("Retry");
  await see("Вечер");
});
