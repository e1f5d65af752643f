import { screen } from "@testing-library/react-native";

import { lastMailedPath } from "@/testing/accounts";
import { community, fill, openApp, press, see, seeNo } from "@/testing/app";
import { PASSWORD } from "@/testing/community";

test("a guest lands on Sections", async () => {
  await openApp("/");
  await see("Nothing new yet");
});

test("signing up shows each fault at its field, then the monster, then Home", async () => {
  await community.join("taken");
  await openApp("/sign-up");
  await fill("Username", "аня");
  await fill("Email", "anna");
  await fill("Password", "short");
  await press("Create account");
  await see("Use only Latin letters, digits and underscores.");
  await see("Enter an address like name@example.org.");
  await see("Use 8 to 256 characters.");

  await fill("Username", "TAKEN");
  await fill("Email", " Anna@Example.org ");
  await fill("Password", PASSWORD);
  await press("Create account");
  await see(/taken/);

  await fill("Username", "anna");
  await press("Create account");
  expect(await screen.findByLabelText("The monster of anna")).toBeOnTheScreen();
  await press("Continue");
  await see("Follow authors to see them here");
});

test("a guest who tries to vote signs in and comes back to the article", async () => {
  const boris = await community.join("boris");
  const article = await (await community.join("anna")).publish({ title: "On tea" });
  await openApp(`/article/${article.id}`);
  await press(/Vote plus/);
  await fill("Email", boris.address);
  await fill("Password", "not the password");
  await press("Sign in");
  await see(/wrong/i);
  await fill("Password", PASSWORD);
  await press("Sign in");
  await see("10 votes left today");
  await see("On tea");
});

test("the verification page acts only at its button", async () => {
  const anna = await community.join("anna");
  await anna.patch("/me", { email: "anna@inbox.example" });
  await openApp(await lastMailedPath());
  await see("Confirm your address");
  expect((await anna.read("/me")).emailVerified).toBe(false);
  await press("Confirm address");
  await see("The address is confirmed.");
  expect((await anna.read("/me")).emailVerified).toBe(true);
});

test("the unsubscribe page says when its link is no good", async () => {
  await openApp("/unsubscribe?token=made-up");
  await press("Unsubscribe");
  expect(await screen.findByRole("alert")).toHaveTextContent(/link/);
});

test("an ended session leaves a guest, and a refusal or an outage signs nobody out", async () => {
  const anna = await community.join("anna");
  community.faults.refuse("GET /api/home", "forbidden");
  await openApp("/", anna);
  await see("Could not load this");
  community.faults.clear();
  community.network.up = false;
  await press("Retry");
  await see("You're offline");
  await seeNo("You are reading as a guest");

  community.network.up = true;
  await anna.post("/auth/logout");
  await press("Retry");
  await see("You are reading as a guest");
});
