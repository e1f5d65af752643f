import { screen, waitFor } from "@testing-library/react-native";

import { storeSession } from "@/storage/session-store";
import { lastMailedPath, linkFor, signInAs } from "@/testing/accounts";
import { closeApp, community, fill, openApp, press, see, seeNo } from "@/testing/app";
import { PASSWORD } from "@/testing/community";

const HOME = "Follow authors to see them here";
const WARNING = /Signing in will drop the password, the notification address and all other sessions of anna/;
const NEW_PASSWORD = "another long password";

function logIn(member, password) {
  return member.post("/auth/login", { email: member.address, password });
}

test("the first link says what it will drop before it can be used, and then offers a new password", async () => {
  const anna = await community.join("anna");
  const preview = community.network.holdAnswer("POST /api/auth/link/preview");
  await openApp(await linkFor(anna));
  await preview.ready;
  expect(screen.queryByRole("button", { name: "Sign in" })).toBeNull();
  await preview.deliver();
  await see(WARNING);
  expect((await anna.read("/me")).hasPassword).toBe(true);

  await press("Sign in");
  await see(/the earlier password/);
  await fill("New password", NEW_PASSWORD);
  await press("Save password");
  await see(HOME);
  expect((await logIn(anna, NEW_PASSWORD)).user.id).toBe(anna.id);
});

test("entering the password first keeps everything", async () => {
  const anna = await community.join("anna");
  await openApp(await linkFor(anna));
  await press("Enter the password first");
  await signInAs(anna);
  await see("Press the button to finish signing in.");
  await seeNo(WARNING);
  await press("Sign in");
  await see("You are signed in");
  await press("Not now");
  await see(HOME);
  expect((await anna.read("/me")).hasPassword).toBe(true);
});

test("a sign-in address that was confirmed while signed in loses nothing to a link, which offers a password", async () => {
  const anna = await community.join("anna");
  await anna.patch("/me", { email: anna.address });
  await openApp(await lastMailedPath(), anna);
  await press("Confirm address");
  await see("The address is confirmed.");
  closeApp();
  await storeSession(null);

  await openApp(await linkFor(anna));
  await screen.findByRole("button", { name: "Sign in" });
  expect(screen.queryByText(WARNING)).toBeNull();
  await press("Sign in");
  await see(/Forgot your password/);
  expect(await anna.read("/me")).toMatchObject({ hasPassword: true, email: anna.address, emailVerified: true });

  expect(screen.queryByLabelText("Current password")).toBeNull();
  await fill("New password", NEW_PASSWORD);
  await press("Save password");
  await see(HOME);
  expect((await logIn(anna, NEW_PASSWORD)).user.id).toBe(anna.id);
});

test.each(["/sign-in", "/sign-up"])("%s signs a new address up by link", async (address) => {
  await openApp(address);
  await fill("Email", " Vera@example.org");
  await press("Email me a link instead");
  await see(/on its way to vera@example.org/);
  closeApp();

  await openApp(await lastMailedPath());
  await press("Sign in");
  await fill("Username", "vera");
  await press("Create account");
  await see("Meet your monster");
});

test("a link that expires on Pick a name leads to a new one, and the name is kept", async () => {
  await openApp("/sign-up?next=/favorites");
  await fill("Username", "vera");
  await fill("Email", "vera@example.org");
  await press("Email me a link instead");
  await see(/on its way/);
  closeApp();

  await openApp(await lastMailedPath());
  await press("Sign in");
  expect(await screen.findByLabelText("Username")).toHaveDisplayValue("vera");
  await fill("Username", "vera_k");
  community.clock.advance(10 * 60_000);
  await press("Create account");
  await see(/has expired/);
  await press("Get a new link");
  await see(/on its way to vera@example.org/);
  closeApp();

  await openApp(await lastMailedPath());
  await press("Sign in");
  await press("Create account");
  await see(/It is yours alone, vera_k/);
  await press("Continue");
  await waitFor(() => expect(screen.getByRole("tab", { name: "Favorites" })).toBeSelected());
});

test("a spent link says so at once, and one that cannot be checked can be tried again", async () => {
  community.network.up = false;
  await openApp("/link?token=spent");
  await see(/offline/);
  community.network.up = true;
  await press("Retry");
  await see(/has expired/);
  await press("Get a new link");
  await see("Welcome back");
});

test("a wrong or missing current password is named at its field, beside the link that does without it", async () => {
  const anna = await community.join("anna");
  await openApp("/settings", anna);
  await screen.findByLabelText("Current password");
  await fill("New password", NEW_PASSWORD);
  await press("Save password");
  await see("Enter your current password.");
  await fill("Current password", `not ${PASSWORD}`);
  await press("Save password");
  await see("This is not your current password.");
  expect(screen.getByLabelText("New password")).toHaveDisplayValue(NEW_PASSWORD);

  await press("Email me a link instead");
  await see(/on its way to anna@example.org/);
  closeApp();
  await openApp(await lastMailedPath());
  await press("Sign in");
  await fill("New password", NEW_PASSWORD);
  await press("Save password");
  await see("Mention emails");
  expect((await logIn(anna, NEW_PASSWORD)).user.id).toBe(anna.id);
});

test("a first password that comes late is told why, and offered a new link", async () => {
  await openApp(await linkFor(await community.join("anna")));
  await press("Sign in");
  await fill("New password", NEW_PASSWORD);
  expect(screen.queryByRole("button", { name: "Email me a link instead" })).toBeNull();
  community.clock.advance(10 * 60_000);
  await press("Save password");
  await see(/A first password can be set only in the 10 minutes/);
  await press("Email me a link instead");
  await see(/on its way to anna@example.org/);
});
