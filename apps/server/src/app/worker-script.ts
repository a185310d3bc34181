/** What a worker thread runs. It lies beside this file in the source, and beside the bundle once built. */
export const workerScript = new URL('./worker.js', import.meta.url);
