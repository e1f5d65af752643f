import type { FastifyRequest } from "fastify";
import ipaddr from "ipaddr.js";

/** Who counts as one client: an IPv4 address, or an IPv6 /64, since one subscriber is given at least that. */
export function networkOf({ ip }: Pick<FastifyRequest, "ip">): string {
  // A closed socket has no address, and a proxy may forward anything.
  if (!ipaddr.isValid(ip)) return "unknown";
  const address = ipaddr.process(ip);
  if (address instanceof ipaddr.IPv4) return address.toString();
  return `${new ipaddr.IPv6([...address.parts.slice(0, 4), 0, 0, 0, 0]).toString()}/64`;
}
