import { useEffect } from 'react';

// A browser may refuse any of these, and the door works without them.
const ignore = (): undefined => undefined;

async function holdByLock(signal: AbortSignal): Promise<void> {
  let held: Promise<WakeLockSentinel | undefined> = Promise.resolve(undefined);
  function hold(): void {
    held = held.then((lock) => (lock?.released === false ? lock : navigator.wakeLock.request('screen').catch(ignore)));
  }
  // The lock is lost whenever the page is hidden, and Safari may grant it only after a tap.
  for (const type of ['visibilitychange', 'click']) document.addEventListener(type, hold, { signal, capture: true });
  signal.addEventListener('abort', () => void held.then((lock) => lock?.release()));
  hold();
}

/** Plain HTTP and iOS before 16.4 have no wake lock. A silent video, which a tap must start, keeps the screen on. */
async function holdByVideo(signal: AbortSignal): Promise<void> {
  const { default: NoSleep } = await import('nosleep.js');
  const video = new NoSleep();
  document.addEventListener('click', () => void video.enable().catch(ignore), { signal, capture: true });
  signal.addEventListener('abort', () => video.disable());
}

export function useOnDuty(): void {
  useEffect(() => {
    const duty = new AbortController();
    ('wakeLock' in navigator ? holdByLock : holdByVideo)(duty.signal).catch(ignore);
    // Otherwise a phone that runs short of space may drop the list and its unsent check-ins.
    navigator.storage?.persist?.().catch(ignore);
    return () => duty.abort();
  }, []);
}
