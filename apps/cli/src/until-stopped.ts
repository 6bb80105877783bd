/** Resolves at the first Ctrl-C or SIGTERM. npm passes a terminal's signal on as well, so later ones are ignored. */
export function untilStopped(): Promise<void> {
  return new Promise((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => resolve());
  });
}
