import fc from "fast-check";
import { expect, test } from "vitest";

import { networkOf } from "./network";

test.each([
  ["192.0.2.7", "192.0.2.7"],
  ["::ffff:192.0.2.7", "192.0.2.7"],
  ["::FFFF:c000:207", "192.0.2.7"],
  ["2001:DB8:0:1:aaaa::1", "2001:db8:0:1::/64"],
  ["fe80::1%eth0", "fe80::/64"],
  ["not an address", "unknown"],
  [undefined, "unknown"],
])("%s is the client %s", (ip, network) => {
  expect(networkOf({ ip })).toBe(network);
});

test("two IPv6 addresses are one client exactly when their first halves agree", () => {
  const half = fc.array(fc.constantFrom("1", "db8", "ffff"), { minLength: 4, maxLength: 4 });
  const of = (network, host) => networkOf({ ip: [...network, ...host].join(":") });
  fc.assert(
    fc.property(half, half, half, half, (one, other, host, otherHost) => {
      expect(of(one, host)).toBe(of(one, otherHost));
      expect(of(one, host) === of(other, host)).toBe(String(one) === String(other));
    }),
    { seed: 1 },
  );
});
