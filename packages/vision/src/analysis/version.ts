/** Raise it when scores or signatures change meaning. */
export const ANALYSIS_VERSION = 2;
