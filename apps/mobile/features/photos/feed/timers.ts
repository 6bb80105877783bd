/** Timers by name, of which each runs once at a time. */
export class Timers<Name extends string> {
  private readonly running = new Map<Name, ReturnType<typeof setTimeout>>();
  private closed = false;

  has(name: Name): boolean {
    return this.running.has(name);
  }

  /** Does nothing while one of that name is running. */
  after(name: Name, ms: number, callback: () => void): void {
    if (this.closed || this.has(name)) return;
    const fire = (): void => {
      this.running.delete(name);
      callback();
    };
    this.running.set(name, setTimeout(fire, ms));
  }

  cancel(name: Name): void {
    clearTimeout(this.running.get(name));
    this.running.delete(name);
  }

  close(): void {
    this.closed = true;
    for (const name of this.running.keys()) this.cancel(name);
  }
}
