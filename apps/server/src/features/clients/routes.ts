import type { Feature } from '../../feature';

export const clients: Feature = {};
