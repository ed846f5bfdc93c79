import ipaddr from 'ipaddr.js';

/** Whether traffic to `host`, which may be a socket's path, stays on this machine. */
export function isLocalHost(host: string): boolean {
  const address = host.replace(/^\[|\]$/g, '');
  if (ipaddr.isValid(address)) return ipaddr.process(address).range() === 'loopback';
  return host.toLowerCase() === 'localhost' || host.startsWith('/');
}

export const isAddressOrRange = (text: string) =>
  /[.:]/.test(text) && !text.endsWith('/0') && (ipaddr.isValid(text) || ipaddr.isValidCIDR(text));

/** One subscriber holds a whole IPv6 /64, so it counts as one address. */
export function subscriberOf(forwarded: string): string {
  // Some proxies add the client's port, which changes with every connection.
  const address = forwarded.replace(/^(?:([\d.]+)|\[(.+)\]):\d+$/, '$1$2');
  return ipaddr.isValid(address)
    ? ipaddr.process(address).toByteArray().slice(0, 8).join('.')
    : address;
}
