const { existsSync } = require('node:fs');
const { resolve } = require('node:path');

const folder = resolve(__dirname, '..', process.env.FIREBASE_DIR ?? '.');
const ios = resolve(folder, 'GoogleService-Info.plist');
const android = resolve(folder, 'google-services.json');

if (existsSync(ios) !== existsSync(android)) {
  throw new Error(`Crash reports need both ${ios} and ${android}.`);
}

/** The two Firebase config files, or undefined if the builder has none. */
exports.firebaseFiles = existsSync(ios) ? { ios, android } : undefined;
