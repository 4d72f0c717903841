import { join } from 'node:path';
import envPaths from 'env-paths';
import { isCheckout, packageRoot, webBuildDir } from '../paths';
import { variablesSchema, type Variables } from './variables';

export type Environment = Record<string, string | undefined>;

/** Settings that are of no use without others. */
const NEEDS: Partial<Record<keyof Variables, (keyof Variables)[]>> = {
  PUBLIC_URL: ['SMTP_URL', 'SUPPORT_EMAIL'],
  APPLE_ROOT_CERT: ['APPLE_BUNDLE_ID', 'PREMIUM_PRODUCT_ID'],
  APPLE_TEAM_ID: ['APPLE_BUNDLE_ID'],
  GOOGLE_SERVICE_ACCOUNT: ['ANDROID_PACKAGE', 'PREMIUM_PRODUCT_ID'],
  ANDROID_CERT_SHA256: ['ANDROID_PACKAGE'],
};

/** In local mode every client has the same address. */
const LOCAL_RATE_SCALE = 10;

/**
 * Later sources win, and an empty value is no value. Throws an error that
 * names the first bad setting.
 */
export function readSettings(...sources: Environment[]) {
  const env = parseVariables(sources);
  const localMode = !env.PUBLIC_URL;
  const localNetwork = localMode && (env.LOCAL_NETWORK ?? false);
  const dataDir =
    env.DATA_DIR ??
    (isCheckout
      ? join(packageRoot, 'data')
      : envPaths('route-distance', { suffix: '' }).data);
  return {
    port: env.PORT ?? 8080,
    host: env.HOST ?? (localNetwork ? '0.0.0.0' : '127.0.0.1'),
    publicUrl: env.PUBLIC_URL,
    localMode,
    localNetwork,
    trustProxy: localMode ? undefined : env.TRUST_PROXY,
    rateLimitScale: env.RATE_LIMIT_SCALE ?? (localMode ? LOCAL_RATE_SCALE : 1),
    dataDir,
    sqliteFile: join(dataDir, 'route-distance.sqlite'),
    databaseUrl: env.DATABASE_URL,
    regionDir: env.REGION_DIR,
    webDir: env.WEB_DIR ?? webBuildDir,
    map: {
      source: env.MAP_SOURCE,
      credit: env.MAP_CREDIT,
      center: env.MAP_CENTER,
    },
    mail:
      env.SMTP_URL && env.SUPPORT_EMAIL
        ? {
            smtpUrl: env.SMTP_URL,
            supportEmail: env.SUPPORT_EMAIL,
            from: env.MAIL_FROM ?? env.SUPPORT_EMAIL,
          }
        : undefined,
    appStore: env.APPLE_ROOT_CERT && {
      root: env.APPLE_ROOT_CERT,
      bundleId: env.APPLE_BUNDLE_ID!,
      productId: env.PREMIUM_PRODUCT_ID!,
      environments: env.APPLE_ENVIRONMENTS ?? ['Production'],
    },
    googlePlay: env.GOOGLE_SERVICE_ACCOUNT && {
      serviceAccount: env.GOOGLE_SERVICE_ACCOUNT,
      packageName: env.ANDROID_PACKAGE!,
      productId: env.PREMIUM_PRODUCT_ID!,
    },
    appLinks: {
      appleAppId:
        env.APPLE_TEAM_ID && `${env.APPLE_TEAM_ID}.${env.APPLE_BUNDLE_ID}`,
      androidPackage: env.ANDROID_PACKAGE,
      androidFingerprints: env.ANDROID_CERT_SHA256,
    },
  };
}

export type Settings = ReturnType<typeof readSettings>;

function parseVariables(sources: Environment[]): Variables {
  const given = sources
    .flatMap((source) => Object.entries(source))
    .map(([name, value]) => [name, value?.trim()])
    .filter(([, value]) => value);
  const { data, error } = variablesSchema.safeParse(Object.fromEntries(given));
  if (error) {
    const { path, message } = error.issues[0]!;
    throw new Error(`${String(path[0])}: ${message}`);
  }
  for (const [name, needs] of Object.entries(NEEDS)) {
    const missing = name in data ? needs.filter((need) => !data[need]) : [];
    if (missing.length > 0) {
      throw new Error(`${missing.join(' and ')}: required with ${name}`);
    }
  }
  return data;
}
