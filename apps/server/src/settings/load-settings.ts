import type { Log } from '../backend';
import { readEnvFile } from './env-file';
import { refuseMisspelt, unknownNames } from './misspelt-names';
import { readSettings, type Environment, type Settings } from './settings';

/** The settings of a `.env` file, with the environment's over them. */
export function loadSettings(
  path: string,
  environment: Environment,
  log: Log,
): Settings {
  const file = readEnvFile(path);
  const all = { ...file, ...environment };
  refuseMisspelt(file, all, () => 2);
  const settings = readSettings(file, environment);
  if (!settings.localMode) {
    // The environment is full of other programs' names, so it must come closer.
    refuseMisspelt(environment, all, ({ length }) => Math.floor(length / 6));
  }
  const unused = unknownNames(file);
  if (unused.length > 0) log(`Not used, in ${path}: ${unused.join(', ')}`);
  return settings;
}
