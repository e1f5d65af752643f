import { community, fill, press } from "./app";
import { PASSWORD } from "./community";

/** Fills in the Sign-in screen that is open. */
export async function signInAs(member) {
  await fill("Email", member.address);
  await fill("Password", PASSWORD);
  await press("Sign in");
}

export async function lastMailedPath() {
  return /\/\w+\?token=[\w-]+/.exec((await community.mail.sent()).at(-1).text)[0];
}

export async function linkFor({ address }) {
  await community.app.inject({ method: "POST", url: "/api/auth/link", payload: { email: address } });
  return lastMailedPath();
}
