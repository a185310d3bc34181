import { useEventState, useLanguage } from '@guestlist/client/react';
import { hostLabels, otherOccasions, type Setup } from '@guestlist/domain';
import { useMemo, useState } from 'react';
import { guestColumns, type GuestColumn } from './columns';
import { fitColumns } from './fit-columns';

function bearingOnColumns(setup: Setup): string {
  const occasions = otherOccasions(setup).map(({ id, name, everyone }) => [id, name, everyone]);
  return JSON.stringify([
    setup.fields,
    setup.country,
    setup.timeZone,
    setup.chargeRule,
    occasions,
    [...hostLabels(setup)],
  ]);
}

/** New columns sort the rows again, so they must not follow the rest of the setup: a door's first check-in changes it. */
export function useColumns(setup: Setup): GuestColumn[] {
  const language = useLanguage();
  const list = useEventState((state) => state.list);
  const [held, setHeld] = useState(setup);
  if (held !== setup && bearingOnColumns(held) !== bearingOnColumns(setup)) setHeld(setup);
  return useMemo(() => fitColumns(guestColumns(held, language), list), [held, language, list]);
}
