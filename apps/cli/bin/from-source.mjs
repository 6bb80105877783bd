import { register } from 'tsx/esm/api';

register();
// Not a literal, so that tsc does not take this file for part of the program that it loads.
await import(new URL('../src/main.ts', import.meta.url).href);
