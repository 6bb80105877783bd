interface Claim {
  bytes: number;
  priority: number;
  start(): void;
}

export type Budget = <T>(bytes: number, priority: number, work: () => Promise<T>) => Promise<T>;

/** Runs work while its memory fits, higher priority first. Work that needs more than the whole budget runs alone. */
export function createBudget(totalBytes: number): Budget {
  const waiting: Claim[] = [];
  let used = 0;

  function admit(): void {
    while (waiting[0] && (used === 0 || used + waiting[0].bytes <= totalBytes)) {
      const claim = waiting.shift()!;
      used += claim.bytes;
      claim.start();
    }
  }

  return async (bytes, priority, work) => {
    await new Promise<void>((start) => {
      waiting.splice(waiting.findLastIndex((other) => other.priority >= priority) + 1, 0, { bytes, priority, start });
      admit();
    });
    try {
      return await work();
    } finally {
      used -= bytes;
      admit();
    }
  };
}
