import { isIPv6 } from 'node:net';

const IPV6_GROUP_COUNT = 8;
const NETWORK_GROUP_COUNT = 4;

function getIpv6Network(address: string): string {
  const [head = [], tail = []] = address.split('::').map((part) => part.split(':').filter(Boolean));
  const zeros = Array<string>(IPV6_GROUP_COUNT - head.length - tail.length).fill('0');
  return `${[...head, ...zeros, ...tail].slice(0, NETWORK_GROUP_COUNT).join(':')}::/64`;
}

/**
 * Returns the subject of the per-address rate limits. Google's front end appends the peer's address to
 * `X-Forwarded-For`; earlier entries come from the client. An IPv6 client controls its whole /64 network.
 */
export function getClientAddress(forwardedFor: string | undefined): string {
  const address = forwardedFor?.split(',').at(-1)?.trim() ?? 'unknown';
  return isIPv6(address) && !address.includes('.') ? getIpv6Network(address) : address;
}
