import { useTexts } from '@guestlist/client/react';
import { bands, type Band, type Charge } from '@guestlist/domain';
import { vocabulary } from '@guestlist/messages/vocabulary';
import type { ReactElement } from 'react';
import { Choice } from '../kit';

interface Props {
  label: string;
  band: Band;
  charge: Charge | undefined;
  onChange: (property: 'band' | 'charge', value: Band | Charge | undefined) => void;
}

/** An age band or a supplier, in one tap. It decides what the caterer charges. */
export function KindChoice({ label, band, charge, onChange }: Props): ReactElement {
  const words = useTexts(vocabulary);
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
