import { useEffect, useState, type ComponentType, type ReactNode } from 'react';
import { Loading } from './states';

export type LazyPart<Props = object> = ComponentType<Props> & { preload: () => void };

/**
 * A component whose code is fetched when it is first wanted. Not React's `lazy`, which holds back whatever follows a
 * fallback for 300 ms, however soon the code arrives.
 */
export function lazyPart<Props extends object>(load: () => Promise<ComponentType<Props>>): LazyPart<Props> {
  let loaded: ComponentType<Props> | undefined;
  const fetchCode = async (): Promise<ComponentType<Props>> => (loaded ??= await load());

  function Part(props: Props): ReactNode {
    const [{ Loaded, error }, setOutcome] = useState<{ Loaded?: ComponentType<Props>; error?: Error }>({
      Loaded: loaded,
    });
    useEffect(() => {
      if (Loaded) return;
      fetchCode().then(
        (component) => setOutcome({ Loaded: component }),
        (failure: Error) => setOutcome({ error: failure }),
      );
    }, [Loaded]);
    if (error) throw error;
    return Loaded ? <Loaded {...props} /> : <Loading />;
  }
  // A failure is told when the part is shown.
  return Object.assign(Part, { preload: () => void fetchCode().catch(() => undefined) });
}
