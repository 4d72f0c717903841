import leven from 'leven';
import type { Environment } from './settings';
import { variablesSchema } from './variables';

const KNOWN = Object.keys(variablesSchema.shape);

export const unknownNames = (source: Environment) =>
  Object.keys(source).filter((name) => source[name] && !KNOWN.includes(name));

/**
 * Throws if a name in `source` was probably meant as a setting that `all`
 * lacks: it is within `slips` letters of it, or it holds a database's address.
 */
export function refuseMisspelt(
  source: Environment,
  all: Environment,
  slips: (setting: string) => number,
): void {
  const absent = KNOWN.filter((setting) => !(setting in all));
  for (const name of unknownNames(source)) {
    const meant = absent.find(
      (setting) =>
        leven(name.toUpperCase(), setting) <= slips(setting) ||
        (setting === 'DATABASE_URL' &&
          variablesSchema.shape[setting].safeParse(source[name]).success),
    );
    if (meant) {
      throw new Error(
        `${name}: no such setting. Rename it ${meant}, or, if it is another program's, add "${meant}=" with no value.`,
      );
    }
  }
}
