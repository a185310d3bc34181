export const oldestBrowsers: { safari: string; chrome: string; firefox: string };
export const oldBrowserScript: string;
