/** The largest file takes the server a few minutes, and may wait for three others. */
export const LONG_WORK_MS = 20 * 60_000;
