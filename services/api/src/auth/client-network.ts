import ipaddr from 'ipaddr.js';

/** What the address budget counts. One IPv6 subscriber holds a whole /64, so that counts as one. */
export function clientNetwork(address = ''): string {
  if (!ipaddr.isValid(address)) return address;
  const parsed = ipaddr.process(address);
  return parsed instanceof ipaddr.IPv6 ? parsed.parts.slice(0, 4).join(':') : parsed.toString();
}
