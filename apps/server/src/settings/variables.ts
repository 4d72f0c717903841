import { createPrivateKey, X509Certificate } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import { homedir } from 'node:os';
import { join, resolve } from 'node:path';
import { emailSchema, mapSpotSchema } from '@route-distance/contract';
import { z } from 'zod';

const text = z.string();
const list = text.transform((value) => value.split(/[\s,]+/).filter(Boolean));
const path = text.transform((value) =>
  resolve(value.replace(/^~(?=[/\\]|$)/, homedir())),
);
const identifier = text.regex(
  /^[\w.-]+$/,
  'expected an id like com.example.app',
);

const url = (protocol: RegExp, example: string) =>
  z.url({
    protocol,
    error: `expected an address like ${example}`,
    abort: true,
  });

/** A value that `read` converts, or fails to. */
const readAs = <T>(expected: string, read: (value: string) => T) =>
  z.transform((value: string, context) => {
    try {
      return read(value);
    } catch {
      context.addIssue(`expected ${expected}, not "${value}"`);
      return z.NEVER;
    }
  });

const whole = (min: number, max: number) =>
  text.pipe(
    readAs(`a whole number from ${min} to ${max}`, (value) =>
      z.int().min(min).max(max).parse(Number(value)),
    ),
  );

function readSpot(value: string) {
  const part = z.string().trim().min(1).transform(Number);
  const [lat, lng, zoom] = z.tuple([part, part, part]).parse(value.split(','));
  return mapSpotSchema.parse({ lat, lng, zoom });
}

const serviceAccountSchema = z.object({
  client_email: text,
  private_key: text.transform((pem) => createPrivateKey(pem)),
  token_uri: z.url(),
});

/** Every environment variable that the server reads. */
export const variablesSchema = z
  .object({
    PORT: whole(0, 65_535),
    HOST: text,
    DATA_DIR: path,
    DATABASE_URL: text.regex(
      /^postgres(ql)?:\/\//,
      'expected an address like postgres://user:password@host/name',
    ),
    REGION_DIR: path,
    WEB_DIR: path.refine(
      (dir) => existsSync(join(dir, 'index.html')),
      'expected a folder with index.html',
    ),
    MAP_SOURCE: url(/^https?$/, 'https://example.com/style.json').refine(
      (source) =>
        !source.includes('{') ||
        (['{z}', '{x}', '{y}'].every((part) => source.includes(part)) &&
          !source.includes('{s}')),
      'a tile template needs {z}, {x} and {y}, and a real host in place of {s}',
    ),
    MAP_CREDIT: text,
    MAP_CENTER: text.pipe(readAs('lat,lng,zoom like 43.74,7.42,14', readSpot)),
    PUBLIC_URL: url(/^https?$/, 'https://routes.example.com')
      .transform((value) => new URL(value))
      .refine(
        ({ href, origin }) => href === `${origin}/`,
        'expected an address with no path',
      )
      .transform(({ origin }) => origin),
    SMTP_URL: url(/^smtps?$/, 'smtps://user:password@mail.example.com').refine(
      (value) => new URL(value).hostname,
      'expected a host after smtp:// or smtps://',
    ),
    SUPPORT_EMAIL: emailSchema,
    MAIL_FROM: emailSchema,
    LOCAL_NETWORK: z.stringbool({ error: 'expected 1 or 0' }),
    TRUST_PROXY: list.pipe(
      z.array(
        z
          .union(
            [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.literal('loopback')],
            "expected the proxy's IP addresses or ranges, or loopback",
          )
          .refine((range) => !range.endsWith('/0'), 'that trusts every client'),
      ),
    ),
    RATE_LIMIT_SCALE: whole(1, 1_000_000),
    PREMIUM_PRODUCT_ID: identifier,
    APPLE_BUNDLE_ID: identifier,
    APPLE_TEAM_ID: text.regex(/^[A-Z\d]{10}$/, 'expected 10 letters or digits'),
    APPLE_ROOT_CERT: path.pipe(
      readAs(
        'a certificate file',
        (file) => new X509Certificate(readFileSync(file)),
      ),
    ),
    APPLE_ENVIRONMENTS: list.pipe(z.array(z.enum(['Production', 'Sandbox']))),
    ANDROID_PACKAGE: identifier,
    ANDROID_CERT_SHA256: list.pipe(
      z.array(
        text
          .toUpperCase()
          .regex(/^([\dA-F]{2}:){31}[\dA-F]{2}$/, 'expected 32 pairs like AB:'),
      ),
    ),
    GOOGLE_SERVICE_ACCOUNT: path.pipe(
      readAs("a service account's JSON key file", (file) =>
        serviceAccountSchema.parse(JSON.parse(readFileSync(file, 'utf8'))),
      ),
    ),
  })
  .partial();

export type Variables = z.infer<typeof variablesSchema>;
