import { useEventState, useLanguage } from '@guestlist/client/react';
import type { Setup } from '@guestlist/domain';
import { useMemo, useState } from 'react';
import { guestColumns, type GuestColumn } from './columns';
import { fitColumns } from './fit-columns';

function bearingOnColumns({ fields, country, timeZone, chargeRule }: Setup): string {
  return JSON.stringify([fields, country, timeZone, chargeRule]);
}

/** New columns sort the rows again, so they must not follow the rest of the setup: a door's first check-in changes it. */
export function useColumns(setup: Setup): GuestColumn[] {
  const language = useLanguage();
  const list = useEventState((state) => state.list);
  const [held, setHeld] = useState(setup);
  if (held !== setup && bearingOnColumns(held) !== bearingOnColumns(setup)) setHeld(setup);
  return useMemo(() => fitColumns(guestColumns(held, language), list), [held, language, list]);
}
