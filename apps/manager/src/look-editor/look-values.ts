import { colourSchema, type Look, type LookStyle } from '@guestlist/domain';
import * as v from 'valibot';

/** A look as its form holds it: what is not set is empty. */
export type LookValues = Record<Exclude<keyof Look, 'style'>, string> & { style: LookStyle };

const BLANK: LookValues = {
  style: 'classic',
  colour: '',
  coverId: '',
  words: '',
  dressCode: '',
  logoId: '',
  producer: '',
  contact: '',
};

export function valuesOf(look: Look | undefined): LookValues {
  return { ...BLANK, ...look };
}

export function hasBadColour({ colour }: LookValues): boolean {
  return colour !== '' && !v.is(colourSchema, colour);
}

/** A colour that is still being typed is left out. */
export function lookOf(values: LookValues): Look {
  const entries = Object.entries({ ...values, colour: hasBadColour(values) ? '' : values.colour });
  return Object.fromEntries(entries.map(([name, text]) => [name, text.trim()]).filter(([, text]) => text)) as Look;
}
