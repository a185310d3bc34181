import { execFileSync, spawn } from 'node:child_process';
import { createHash, X509Certificate } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { freePort } from '../../scripts/free-port';

const loopback = async () => `127.0.0.1:${await freePort()}`;

/** Let's Encrypt's test authority, on loopback. Its DNS says that every name is this computer. */
export async function startPebble(folder: string, challengePorts: { httpPort: number; tlsPort: number }) {
  const [certificate, privateKey, config, root] = ['pem', 'key', 'json', 'root.pem'].map((ending) =>
    path.join(folder, `pebble.${ending}`),
  );
  const selfSigned = 'req -x509 -newkey rsa:2048 -nodes -subj /CN=pebble -addext subjectAltName=IP:127.0.0.1';
  execFileSync('openssl', [...selfSigned.split(' '), '-out', certificate, '-keyout', privateKey], { stdio: 'pipe' });
  const [listenAddress, managementListenAddress, dns] = [await loopback(), await loopback(), await loopback()];
  const pebble = { listenAddress, managementListenAddress, certificate, privateKey, ...challengePorts };
  fs.writeFileSync(config, JSON.stringify({ pebble }));

  const onlyDns = ['-defaultIPv6=', '-http01=', '-https01=', '-tlsalpn01=', `-management=${await loopback()}`];
  const env = { PATH: process.env.PATH, PEBBLE_VA_NOSLEEP: '1', PEBBLE_WFE_NONCEREJECT: '0' };
  const processes = [
    spawn('pebble-challtestsrv', [`-dns01=${dns}`, ...onlyDns], { stdio: 'ignore' }),
    spawn('pebble', ['-config', config, '-dnsserver', dns], { env, stdio: 'ignore' }),
  ];
  const stop = () => processes.forEach((each) => each.kill());
  process.once('exit', stop);
  const patiently = ['-fs', '--retry', '60', '--retry-delay', '1', '--retry-connrefused', '--cacert', certificate];
  const download = (what) => execFileSync('curl', [...patiently, `https://${managementListenAddress}/${what}/0`]);
  fs.writeFileSync(root, download('roots'));
  const issuer = new X509Certificate(download('intermediates')).publicKey.export({ type: 'spki', format: 'der' });
  return {
    directory: `https://${listenAddress}/dir`,
    /** Of Pebble's own address. `root` and `issuerPin` are for the certificates that it issues. */
    certificate,
    root,
    issuerPin: createHash('sha256').update(issuer).digest('base64'),
    stop,
  };
}
