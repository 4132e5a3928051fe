import ipaddr from 'ipaddr.js';

const PORT = /^\[(.*)\](?::\d+)?$|^([\d.]+):\d+$/;

/** What a limit counts as one caller. Neither a new port, which some proxies add, nor a new address in one IPv6 network. */
export const callerOf = (ip: string): string => {
  const bare = ip.replace(PORT, '$1$2');
  if (!ipaddr.isValid(bare)) {
    return ip;
  }
  const address = ipaddr.process(bare);
  return String(address.kind() === 'ipv4' ? address : ipaddr.IPv6.networkAddressFromCIDR(`${address}/64`));
};
