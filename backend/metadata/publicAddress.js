import ipaddr from 'ipaddr.js';

/** The only block from which IANA allocates public IPv6 addresses. */
const GLOBAL_UNICAST_IPV6 = ipaddr.parseCIDR('2000::/3');

/** Azure routes this publicly numbered address to the virtual machine's own host. */
const AZURE_HOST_ADDRESS = '168.63.129.16';

/** Returns whether `text` is an IP address on the public internet. */
export function isPublicAddress(text) {
  if (!ipaddr.isValid(text)) return false;
  // `process` converts an IPv4-mapped IPv6 address to IPv4.
  const address = ipaddr.process(text);
  if (address.range() !== 'unicast') return false;
  return address.kind() === 'ipv6'
    ? address.match(GLOBAL_UNICAST_IPV6)
    : address.toString() !== AZURE_HOST_ADDRESS;
}
