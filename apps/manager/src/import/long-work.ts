/** The largest file takes the server a minute or two. */
export const LONG_WORK_MS = 5 * 60_000;
