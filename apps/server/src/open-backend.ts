import { mkdir } from 'node:fs/promises';
import type { Backend, Log } from './backend';
import { startOutbox } from './contact/outbox';
import { openStorage } from './database/open-storage';
import { createMailer } from './mail';
import { prefixErrors } from './prefix-errors';
import { appStore } from './premium/app-store';
import { googlePlay } from './premium/google-play';
import { readLocalReceipt } from './premium/local-store';
import { openRegion } from './region/open-region';
import type { Settings } from './settings/settings';

/** Opens the real parts. An error names the setting or file at fault. */
export async function openBackend(
  settings: Settings,
  log: Log,
): Promise<Backend> {
  const { dataDir, localMode } = settings;
  await prefixErrors('DATA_DIR', () =>
    mkdir(dataDir, { recursive: true, mode: 0o700 }),
  );
  const region = await openRegion(settings, log);
  const { db, ...storage } = await openStorage(settings, log);
  const mailer = settings.mail && createMailer(settings.mail);

  return {
    settings,
    log,
    db,
    ...storage,
    ...region,
    sendCode: localMode
      ? async (email, code) => log(`Sign-in code for ${email}: ${code}`)
      : mailer!.sendCode,
    outbox: mailer && startOutbox(db, mailer.sendToSupport, log),
    stores: {
      apple: settings.appStore && appStore(settings.appStore),
      google: settings.googlePlay && googlePlay(settings.googlePlay),
      local: localMode ? readLocalReceipt : undefined,
    },
  };
}
