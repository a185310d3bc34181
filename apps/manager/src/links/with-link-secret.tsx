import type { ComponentType, ReactElement } from 'react';
import { useLocationProperty } from 'wouter/use-browser-location';

/**
 * For a page that a link's secret opens. A link pasted over another differs only after the `#`, so the browser loads
 * nothing: the page has to start afresh by itself.
 */
export function withLinkSecret(Page: ComponentType<{ secret: string | undefined }>): () => ReactElement {
  return function LinkPage() {
    const secret = useLocationProperty(() => location.hash.slice(1));
    return <Page key={secret} secret={secret || undefined} />;
  };
}
