const { existsSync } = require('node:fs');
const { join } = require('node:path');

const FIREBASE_FILES = { android: './google-services.json', ios: './GoogleService-Info.plist' };

/** Crashlytics is in the build only with both files: Firebase's plugins fail when either is missing. */
const hasFirebase = Object.values(FIREBASE_FILES).every((file) => existsSync(join(__dirname, '..', file)));

module.exports = { FIREBASE_FILES, hasFirebase };
