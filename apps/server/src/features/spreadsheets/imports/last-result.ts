const KEPT_MS = 60_000;

/** Keeps the result of the last piece of work for a minute, in case the same is asked for again. */
export class LastResult<Result> {
  private kept?: { key: string; result: Result };
  private timer?: NodeJS.Timeout;

  async get(key: string, work: () => Promise<Result>): Promise<Result> {
    const result = this.take(key) ?? (await work());
    this.kept = { key, result };
    this.timer = setTimeout(() => this.forget(), KEPT_MS).unref();
    return result;
  }

  /** Whatever was kept is let go, so that two large results are never held at once. */
  take(key: string): Result | undefined {
    const { kept } = this;
    this.forget();
    return kept?.key === key ? kept.result : undefined;
  }

  forget(): void {
    clearTimeout(this.timer);
    this.kept = undefined;
  }
}
