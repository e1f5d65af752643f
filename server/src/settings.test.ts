import { expect, test } from "vitest";

import { readSettings } from "./settings";

test("every setting has a default, and an empty value counts as unset", () => {
  expect(readSettings({ PORT: "9000", SMTP_URL: "" })).toMatchObject({
    host: "127.0.0.1",
    publicUrl: "http://localhost:9000",
    smtpUrl: undefined,
    trustedProxies: [],
    authCallsPerMinute: 30,
  });
});

test.each([
  ["PORT", "eighty"],
  ["PUBLIC_URL", "blog.example"],
  ["PUBLIC_URL", "https://example.org/blog"],
  ["DATABASE_URL", "mysql://user:secret@host/db"],
  ["SMTP_URL", "user:secret@host"],
  ["MAIL_FROM", "nobody"],
  ["TRUST_PROXY", "10.0.0.0/8, yes"],
  ["AUTH_CALLS_PER_MINUTE", "0"],
  ["APPLE_APP_ID", "org.example.blog"],
  ["ANDROID_APP_ID", "blog"],
  ["ANDROID_CERT_FINGERPRINTS", "14:6D:E9"],
])("a wrong %s is named in one sentence that does not repeat it", (name, value) => {
  expect(() => readSettings({ [name]: value })).toThrow(new RegExp(`^${name} must be (?!.*secret).*\\.$`));
});
