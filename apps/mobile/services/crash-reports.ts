import Constants from 'expo-constants';

type Firebase = typeof import('@react-native-firebase/crashlytics');

// eslint-disable-next-line @typescript-eslint/no-require-imports
const load = (): Firebase => require('@react-native-firebase/crashlytics');

// Its native half is linked only when the Firebase files were present at build time, and loading it without throws.
const firebase = Constants.expoConfig?.extra?.crashReports ? load() : null;
// Creating the instance installs its handlers for unhandled errors and rejections.
const instance = firebase?.getCrashlytics();

/** Reports hold the error and the user's id, and nothing else of ours. */
export const crashReports = {
  identify(userId: string | null): void {
    if (instance) void firebase?.setUserId(instance, userId ?? '');
  },
  record(error: Error): void {
    if (instance) firebase?.recordError(instance, error);
  },
};
