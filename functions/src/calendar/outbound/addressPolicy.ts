import ipaddr from 'ipaddr.js';

/** Decides where the server may send a request on an owner's behalf. */
export interface AddressPolicy {
  /** Asked before each request, redirects included. */
  isAllowedUrl(url: URL): boolean;
  /** Asked for each address that a host name resolves to, at the time of connecting. */
  isAllowedIp(ip: string): boolean;
}

const GLOBAL_IPV6_RANGE = ipaddr.parseCIDR('2000::/3');

function isPublicIp(ip: string): boolean {
  const address = ipaddr.process(ip);
  return (
    address.range() === 'unicast' && (address.kind() === 'ipv4' || address.match(GLOBAL_IPV6_RANGE))
  );
}

export const PUBLIC_HTTPS_POLICY: AddressPolicy = {
  isAllowedUrl({protocol, username, password, hostname}) {
    // `URL` has already converted every notation of an IP address to the standard one.
    const host = hostname.replace(/^\[|\]$/g, '');
    return (
      protocol === 'https:' && !username && !password && (!ipaddr.isValid(host) || isPublicIp(host))
    );
  },
  isAllowedIp: isPublicIp,
};
