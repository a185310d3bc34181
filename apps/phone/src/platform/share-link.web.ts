import type { Sharing } from './share-link';

export async function shareLink(url: string): Promise<Sharing> {
  try {
    if (typeof navigator.share === 'function') return await navigator.share({ url }).then(() => 'shared');
    await navigator.clipboard.writeText(url);
    return 'copied';
  } catch (error) {
    const wasClosedByUser = error instanceof DOMException && error.name === 'AbortError';
    return wasClosedByUser ? 'shared' : 'manual';
  }
}
