import { useTexts } from '@guestlist/client/react';
import type { Band, Charge } from '@guestlist/domain';
import { vocabulary } from '@guestlist/messages/vocabulary';
import type { ReactElement } from 'react';
import { Choice } from '../kit';

interface Props {
  label: string;
  band: Band;
  charge: Charge | undefined;
  onChange: (property: 'band' | 'charge', value: Band | Charge | undefined) => void;
}

/** Adult, child or supplier in one tap. A band that came from the list, such as teen, is offered as well. */
export function KindChoice({ label, band, charge, onChange }: Props): ReactElement {
  const words = useTexts(vocabulary);
  const bands = [...new Set<Band>(['adult', 'child', band])];
  function choose(kind: Band | 'staff'): void {
    onChange('band', kind === 'staff' ? 'adult' : kind);
    if (kind === 'staff' || charge === 'staff') onChange('charge', kind === 'staff' ? kind : undefined);
  }
  return (
    <Choice<Band | 'staff'>
      label={label}
      options={[
        ...bands.map((value) => ({ value, label: words(`band.${value}`) })),
        { value: 'staff', label: words('charge.staff') },
      ]}
      value={charge === 'staff' ? charge : band}
      onChange={choose}
    />
  );
}
