import { isIPv6, SocketAddress } from "node:net";

const IPV6_GROUP_COUNT = 8;
const IPV6_PREFIX_GROUP_COUNT = 4;

/**
 * Returns the rate limit key of `ipAddress`: an IPv4 address, or the /64 prefix
 * of an IPv6 address, because one device may use any address in its prefix.
 * `ipAddress` is undefined when the connection has already closed.
 */
export function getIpAddressKey(ipAddress = "") {
  if (!isIPv6(ipAddress)) return ipAddress;
  const { address } = new SocketAddress({ address: ipAddress, family: "ipv6" });
  if (address.includes(".")) return address.split(":").at(-1);
  const [head, tail = []] = address
    .split("::")
    .map((groups) => groups.split(":").filter(Boolean));
  const zeros = Array(IPV6_GROUP_COUNT - head.length - tail.length).fill("0");
  return [...head, ...zeros, ...tail]
    .slice(0, IPV6_PREFIX_GROUP_COUNT)
    .join(":");
}
