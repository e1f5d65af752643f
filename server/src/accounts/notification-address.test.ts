import { expect, test } from "vitest";

import { bodyOf, outcome, race } from "../testing/client";
import { openWithArticle } from "../testing/community";
import { DAY } from "../time";

test("an address is verified by its own mailed token, within a day", async () => {
  const { anna, guest, clock, lastMailedToken } = await openWithArticle();
  async function setAddress(email: string) {
    expect(await bodyOf(anna.patch("/me", { email }))).toMatchObject({ email, emailVerified: false });
    return lastMailedToken();
  }
  const verify = (token: string) => outcome(guest.post("/me/email/verify", { token }));

  const forEarlier = await setAddress("one@inbox.example");
  const expired = await setAddress("two@inbox.example");
  expect(await verify(forEarlier)).toBe("401 invalid_link");
  clock.advance(DAY);
  expect(await verify(expired)).toBe("401 invalid_link");

  const resent = await setAddress("two@inbox.example");
  await guest.send("GET", `/verify?token=${resent}`);
  expect((await anna.read("/me")).emailVerified).toBe(false);
  expect(await outcome(guest.post("/auth/link/redeem", { token: resent }))).toBe("401 invalid_link");
  expect(await verify(resent)).toBe("204");
  expect((await anna.read("/me")).emailVerified).toBe(true);
});

test("a verified address stays so until it is changed or cleared", async () => {
  const { anna, mail } = await openWithArticle();
  await anna.verifyAddress("anna@inbox.example");
  const change = { emailMentions: false, language: "ru" };
  expect(await bodyOf(anna.patch("/me", { email: "ANNA@inbox.example", ...change }))).toMatchObject({
    emailVerified: true,
    ...change,
  });
  expect(await mail.sent()).toHaveLength(1);
  expect(await bodyOf(anna.patch("/me", { email: null }))).toMatchObject({
    email: null,
    emailVerified: false,
    signInEmail: anna.address,
    ...change,
  });
});

test("an address gets five verification mails in ten minutes, whoever asks", async () => {
  const { anna, boris } = await openWithArticle();
  const change = { email: "same@inbox.example" };
  expect(await race(6, () => anna.patch("/me", change))).toEqual({ 200: 5, "429 rate_limited": 1 });
  expect(await outcome(boris.patch("/me", change))).toBe("429 rate_limited");
  expect((await boris.read("/me")).email).toBeNull();
});

test("an account sends ten verification mails a day, and a refused change changes nothing", async () => {
  const { anna, boris, guest, clock, mail, lastMailedToken } = await openWithArticle();
  const save = (index: number) => anna.patch("/me", { email: `stranger${index}@inbox.example` });
  expect(await race(9, save)).toEqual({ 200: 9 });
  const before = await bodyOf(save(9));
  const token = await lastMailedToken();
  const mailed = (await mail.sent()).length;

  const refused = await anna.patch("/me", { email: "more@inbox.example", language: "ru", emailMentions: false });
  expect(refused).toMatchObject({ status: 429, body: { retryAfterSeconds: DAY / 1000 } });
  expect(await race(5, save)).toEqual({ "429 rate_limited": 5 });
  expect(await anna.read("/me")).toEqual(before);
  expect(await mail.sent()).toHaveLength(mailed);
  expect(await outcome(guest.post("/me/email/verify", { token }))).toBe("204");

  expect(await outcome(anna.patch("/me", { email: null }))).toBe("200");
  expect(await outcome(boris.patch("/me", { email: "more@inbox.example" }))).toBe("200");
  clock.advance(DAY);
  expect(await race(12, save)).toEqual({ 200: 10, "429 rate_limited": 2 });
});

test("no setting changes the monster", async () => {
  const { anna } = await openWithArticle();
  expect(await outcome(anna.patch("/me", { monsterSeed: "other" }))).toBe("400 invalid");
});

test.each([
  ["a plain form", "List-Unsubscribe=One-Click", { "content-type": "application/x-www-form-urlencoded" }],
  ["a multipart form", "--b\r\n\r\nOne-Click\r\n--b--", { "content-type": "multipart/form-data; boundary=b" }],
  ["no body", undefined, {}],
])("unsubscribing takes a POST with %s, and a GET only leads to the page", async (_name, body, headers) => {
  const { anna, boris, guest, article, lastMailedToken } = await openWithArticle();
  await anna.verifyAddress();
  await boris.comment(article, "@anna hello");
  const path = `/unsubscribe?token=${await lastMailedToken()}`;

  expect(await guest.get(path)).toMatchObject({ status: 302, headers: { location: `http://localhost:8080${path}` } });
  expect((await anna.read("/me")).emailMentions).toBe(true);
  expect(await outcome(guest.post("/unsubscribe?token=other", body, headers))).toBe("401 invalid_link");
  expect(await race(2, () => guest.post(path, body, headers))).toEqual({ 200: 2 });
  expect((await anna.read("/me")).emailMentions).toBe(false);
});
