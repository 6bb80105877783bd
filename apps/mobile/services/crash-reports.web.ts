const nothing = (): void => {};

/** Crashlytics has no web version. */
export const crashReports = { identify: nothing, record: nothing };
