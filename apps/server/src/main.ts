import type { AddressInfo } from 'node:net';
import { networkInterfaces } from 'node:os';
import { describeDatabase } from './database/describe-database';
import { buildApp } from './http/build-app';
import { prefixErrors } from './prefix-errors';
import { openBackend } from './open-backend';
import { loadSettings } from './settings/load-settings';
import type { Settings } from './settings/settings';

function describeMode({ publicUrl, localNetwork, trustProxy }: Settings) {
  if (!publicUrl) {
    const reach = localNetwork ? 'this network' : 'this machine';
    return `Local mode, for ${reach} only: sign-in codes are printed here, and test purchases count.`;
  }
  return trustProxy
    ? 'Deployment mode.'
    : 'Deployment mode. Behind a proxy, set TRUST_PROXY, or all users share one rate limit.';
}

function networkAddresses(port: number): string[] {
  return Object.values(networkInterfaces())
    .flatMap((entries) => entries ?? [])
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => `http://${address}:${port}`);
}

// A log on a full disk or a closed pipe loses its lines, and nothing else.
for (const output of [process.stdout, process.stderr]) {
  output.on('error', () => {});
}

try {
  const settings = loadSettings('.env', process.env, console.log);
  const { host, port } = settings;
  const app = await buildApp(await openBackend(settings, console.log));
  await app.ready();
  const address = await prefixErrors(`HOST ${host}, PORT ${port}`, () =>
    app.listen({ host, port }),
  );
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => app.close().then(() => process.exit()));
  }
  console.log(describeMode(settings));
  console.log(`Data folder: ${settings.dataDir}`);
  console.log(`Database: ${describeDatabase(settings)}`);
  console.log(`Route Distance is ready at ${address}`);
  const bound = app.server.address() as AddressInfo;
  if (settings.localNetwork && bound.address === '0.0.0.0') {
    for (const url of networkAddresses(bound.port)) {
      console.log(`On a phone, open ${url}`);
    }
  }
} catch (error) {
  const reason = (error as Error).message.replace(/\s*\n\s*/g, ' ');
  console.error(`Cannot start. ${reason}`);
  process.exit(1);
}
