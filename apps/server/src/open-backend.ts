import { mkdir } from 'node:fs/promises';
import type { Backend, Log } from './backend';
import { startOutbox } from './contact/outbox';
import { openStorage } from './database/open-storage';
import { openHeights } from './heights/open-heights';
import { createMailer } from './mail';
import { naming } from './naming';
import { appStore } from './premium/app-store';
import { googlePlay } from './premium/google-play';
import { readLocalReceipt } from './premium/local-store';
import { openRoads } from './roads/open-roads';
import { findRegionFiles } from './settings/region-files';
import type { Settings } from './settings/settings';
import { openMap } from './tiles';

/** Opens the real parts. An error names the setting or file at fault. */
export async function openBackend(
  settings: Settings,
  log: Log,
): Promise<Backend> {
  const { dataDir, localMode } = settings;
  const region = await naming('REGION_DIR', () => findRegionFiles(settings));
  await naming('DATA_DIR', () =>
    mkdir(dataDir, { recursive: true, mode: 0o700 }),
  );
  const map = openMap({ ...settings.map, regionDir: region.dir });
  const readHeights = await openHeights(region.demDir);
  const findRoad = await naming(region.extract ?? 'REGION_DIR', () =>
    openRoads(region.extract, dataDir, log),
  );
  const { db, ...storage } = await openStorage(settings, log);
  const mailer = settings.mail && createMailer(settings.mail);

  return {
    settings,
    log,
    db,
    ...storage,
    map,
    findRoad,
    readHeights,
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
