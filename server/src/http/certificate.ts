import { createPrivateKey, X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { isIP } from 'node:net';
import { Server } from 'node:tls';
import type { Services } from '../services';
import { everyHour } from './housekeeping';
import type { Api } from './routes';

const readSetting = <T>(name: string, path: string, kind: string, parse: (pem: string) => T): [string, T] => {
  let pem: string;
  try {
    pem = readFileSync(path, 'utf8');
  } catch (error) {
    throw new Error(`${name}: ${path} cannot be read (${(error as NodeJS.ErrnoException).code})`);
  }
  try {
    return [pem, parse(pem)];
  } catch {
    throw new Error(`${name}: ${path} is not ${kind}`);
  }
};

/** The certificate and its key, if they are set. Throws, naming the setting, if no phone would accept them. */
export const readCertificate = ({ settings, now }: Services): { cert: string; key: string } | undefined => {
  const { certificate: paths, publicUrl, proxies } = settings;
  if (!paths) {
    return undefined;
  }
  const [cert, leaf] = readSetting('TLS_CERT', paths.cert, 'a PEM certificate', (pem) => new X509Certificate(pem));
  const [key, privateKey] = readSetting('TLS_KEY', paths.key, 'a PEM key without a passphrase', createPrivateKey);
  if (!leaf.checkPrivateKey(privateKey)) {
    throw new Error("TLS_KEY is not the key of TLS_CERT. In a chain, the server's own certificate comes first");
  }
  if (Date.parse(leaf.validTo) < now()) {
    throw new Error(`TLS_CERT: The certificate expired on ${leaf.validTo}. Renew it`);
  }
  // Behind a proxy, patients see the proxy's certificate.
  const host = publicUrl && proxies.length === 0 && new URL(publicUrl).hostname.replace(/[[\]]/g, '');
  if (host && !(isIP(host) ? leaf.checkIP(host) : leaf.checkHost(host))) {
    throw new Error(`TLS_CERT: The certificate is not for ${host}, the host of PUBLIC_URL`);
  }
  return { cert, key };
};

/** A renewed certificate needs no restart. While the files are bad or half written, the one in use stays. */
export const followRenewals = (api: Api, services: Services): void => {
  const { server } = api;
  if (server instanceof Server) {
    everyHour(api, 'certificate', async () => server.setSecureContext({ ...readCertificate(services) }));
  }
};
