import { screen } from "@testing-library/react-native";

import { closeApp, community, openApp, press, see, seeNo } from "@/testing/app";

test("every row of a muted sender says so and offers Unmute, also on a later visit", async () => {
  const [anna, boris, vera] = [
    await community.join("anna"),
    await community.join("boris"),
    await community.join("vera"),
  ];
  const article = await boris.publish();
  for (const sender of [boris, vera, boris]) await sender.comment(article, "@anna");
  await openApp("/notifications", anna);
  await press("Mute boris");
  await press("Mute");
  expect(await screen.findAllByRole("button", { name: "Unmute boris" })).toHaveLength(2);
  expect(screen.getAllByText("Muted")).toHaveLength(2);
  expect(screen.getByRole("button", { name: "Mute vera" })).toBeOnTheScreen();
  closeApp();

  await openApp("/notifications");
  await see("Muted");
  await press("Unmute boris");
  await seeNo("Muted");
  expect((await anna.read("/mutes")).items).toEqual([]);
});
