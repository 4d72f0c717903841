import { BlockList, isIP, isIPv6 } from 'node:net';
import type { FastifyRequest } from 'fastify';
import { Refusal } from '../refusal';
import type { Settings } from '../settings/settings';

const LOOPBACK = ['127.0.0.0/8', '::1/128'];
const PRIVATE = [
  '10.0.0.0/8',
  '172.16.0.0/12',
  '192.168.0.0/16',
  '169.254.0.0/16',
  'fc00::/7',
  'fe80::/10',
];
const PROXY_HEADER =
  /^(forwarded$|via$|x-forwarded-|x-real-ip$|(cf-connecting|true-client)-ip$)/;

const familyOf = (address: string) => (isIPv6(address) ? 'ipv6' : 'ipv4');

/**
 * Local mode gives premium away, so it answers only this machine, or with
 * LOCAL_NETWORK its network. A proxy or tunnel shows in its headers, and a web
 * page that points its own name at this machine shows in Host.
 */
export function localGuard({ localNetwork }: Settings) {
  const ranges = new BlockList();
  for (const range of localNetwork ? [...LOOPBACK, ...PRIVATE] : LOOPBACK) {
    const [address = '', bits] = range.split('/');
    ranges.addSubnet(address, Number(bits), familyOf(address));
  }
  const isNear = (address = '') => ranges.check(address, familyOf(address));
  const nearName = localNetwork
    ? /^[\w-]+$|\.(localhost|local|lan|home\.arpa)$/
    : /(^|\.)localhost$/;

  function isNearHost(host = '') {
    if (!URL.canParse(`http://${host}`)) return false;
    const name = new URL(`http://${host}`).hostname.replace(/[[\]]/g, '');
    return isIP(name) ? isNear(name) : nearName.test(name);
  }

  return async ({ socket, headers }: FastifyRequest) => {
    if (
      !isNear(socket.remoteAddress) ||
      !isNearHost(headers.host) ||
      Object.keys(headers).some((name) => PROXY_HEADER.test(name))
    ) {
      throw new Refusal(
        'local-only',
        'Local mode serves only direct local requests. Set LOCAL_NETWORK=1 for a phone on this network, or PUBLIC_URL to deploy.',
      );
    }
  };
}
