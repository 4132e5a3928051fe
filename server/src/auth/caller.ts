import { isIPv6 } from 'node:net';

/** What a limit counts as one caller. Neither a new port, which some proxies add, nor a new address in one IPv6 network. */
export const callerOf = (ip: string): string => {
  const ipv4 = /(?:^|:)(\d+\.\d+\.\d+\.\d+)(?::\d+)?$/.exec(ip)?.[1];
  const address = ip.replace(/^\[|\].*$/g, '').toLowerCase();
  if (ipv4 || !isIPv6(address)) {
    return ipv4 ?? ip;
  }
  const [head = [], tail = []] = address.split('::').map((half) => half.split(':').filter(Boolean));
  const groups = [...head, ...Array<string>(8 - head.length - tail.length).fill('0'), ...tail];
  return groups
    .slice(0, 4)
    .map((group) => group.padStart(4, '0'))
    .join(':');
};
