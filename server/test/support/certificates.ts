import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** A new self-signed certificate for localhost and 127.0.0.1, good for two days. */
export const newCertificate = () => {
  const folder = mkdtempSync(join(tmpdir(), 'patient-protocol-tls-'));
  const [certPath, keyPath] = [join(folder, 'cert.pem'), join(folder, 'key.pem')];
  const request = 'req -x509 -newkey rsa:2048 -nodes -days 2 -subj /CN=localhost';
  const names = 'subjectAltName=DNS:localhost,IP:127.0.0.1';
  execFileSync('openssl', [...request.split(' '), '-addext', names, '-out', certPath, '-keyout', keyPath], {
    stdio: 'pipe',
  });
  return {
    cert: readFileSync(certPath, 'utf8'),
    key: readFileSync(keyPath, 'utf8'),
    environment: { TLS_CERT: certPath, TLS_KEY: keyPath },
    remove: () => rmSync(folder, { recursive: true }),
  };
};
