import type { Feature } from '../../feature';

export const ftp: Feature = {};
