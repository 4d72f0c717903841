import { buildApp } from './http/build-app';
import { naming } from './naming';
import { openBackend } from './open-backend';
import { readEnvFile } from './settings/env-file';
import { readSettings, type Settings } from './settings/settings';

function describeMode({ publicUrl, localNetwork, trustProxy }: Settings) {
  if (!publicUrl) {
    const reach = localNetwork ? 'this network' : 'this machine';
    return `Local mode, for ${reach} only: sign-in codes are printed here, and test purchases count.`;
  }
  return trustProxy
    ? 'Deployment mode.'
    : 'Deployment mode. Behind a proxy, set TRUST_PROXY, or all users share one rate limit.';
}

try {
  const settings = readSettings(readEnvFile('.env'), process.env);
  const { host, port } = settings;
  const app = await buildApp(await openBackend(settings, console.log));
  await app.ready();
  const address = await naming(`HOST ${host}, PORT ${port}`, () =>
    app.listen({ host, port }),
  );
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => app.close().then(() => process.exit()));
  }
  console.log(describeMode(settings));
  console.log(`Data folder: ${settings.dataDir}`);
  console.log(`Route Distance is ready at ${address}`);
} catch (error) {
  const reason = (error as Error).message.replace(/\s*\n\s*/g, ' ');
  console.error(`Cannot start. ${reason}`);
  process.exit(1);
}
