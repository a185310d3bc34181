import type { Settings } from '../../../base/settings';
import { cloudProvider } from './cloud-provider';
import { localProvider } from './local-provider';
import type { RsvpProvider } from './provider';
import { smtpProvider } from './smtp-provider';

export interface Providers {
  whatsapp: RsvpProvider;
  email?: RsvpProvider;
}

/** The one place where settings become providers. It connects to nothing, so unsaved settings can be tried with `verify`. */
export function providersFor(settings: Settings): Providers {
  return { whatsapp: cloudProvider(settings) ?? localProvider, email: smtpProvider(settings) };
}

/** Keeps one set of providers, and makes them anew once the settings have changed. */
export function currentProviders(settings: () => Settings): () => Providers {
  let kept: { madeFrom: string; providers: Providers } | undefined;
  return () => {
    const madeFrom = JSON.stringify(settings());
    if (kept?.madeFrom !== madeFrom) {
      kept?.providers.email?.close?.();
      kept = { madeFrom, providers: providersFor(settings()) };
    }
    return kept.providers;
  };
}
