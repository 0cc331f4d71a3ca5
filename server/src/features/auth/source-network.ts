import { isIPv6 } from "node:net";

const IPV6_GROUP_COUNT = 8;
const PREFIX_GROUP_COUNT = 4;

/**
 * The part of `address` that identifies one subscriber: the whole of an IPv4 address, or the /64
 * prefix of an IPv6 address, whose remaining bits the client can choose.
 */
export function getSourceNetwork(address: string): string {
  // A dual-stack listener reports an IPv4 client as `::ffff:192.0.2.1`.
  if (!isIPv6(address) || address.includes(".")) return address;

  const [head = [], tail = []] = address.split("::").map((part) => part.split(":").filter(Boolean));
  const omitted = Array<string>(IPV6_GROUP_COUNT - head.length - tail.length).fill("0");
  return [...head, ...omitted, ...tail].slice(0, PREFIX_GROUP_COUNT).join(":");
}
