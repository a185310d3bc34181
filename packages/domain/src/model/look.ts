import * as v from 'valibot';
import { filledTextSchema, idSchema } from './values';

/** Each has its own lettering and layout. */
export const lookStyles = ['classic', 'romantic', 'formal', 'festive'] as const;
export type LookStyle = (typeof lookStyles)[number];

export const lookTextLengths = { words: 1000, dressCode: 200, producer: 120, contact: 120 } as const;
export const colourSchema = v.pipe(v.string(), v.regex(/^#[\da-fA-F]{6}$/, 'Expected a colour such as #7A1626'));

/** How an event is dressed for its guests, client and hosts. Anyone with one of their links may see all of it. */
export const lookSchema = v.object({
  style: v.optional(v.picklist(lookStyles)),
  colour: v.optional(colourSchema),
  coverId: v.optional(idSchema),
  words: v.optional(filledTextSchema(lookTextLengths.words)),
  dressCode: v.optional(filledTextSchema(lookTextLengths.dressCode)),
  /** The producer's logo, name, and phone or e-mail. */
  logoId: v.optional(idSchema),
  producer: v.optional(filledTextSchema(lookTextLengths.producer)),
  contact: v.optional(filledTextSchema(lookTextLengths.contact)),
});
export type Look = v.InferOutput<typeof lookSchema>;
