import { eventClock, LAPTOP_USER_ID, type Caveat, type Language, type PersonLine, type Setup } from '@guestlist/domain';
import { reportTexts } from '../texts/report';
import { vocabulary } from '../texts/vocabulary';
import { translator, type Translate } from '../translator';

type Named = Pick<PersonLine, 'name' | 'companionOf' | 'inPlaceOf'>;

/** A report's words for one event, in one language. */
export class Wording {
  readonly t: Translate<typeof reportTexts>;
  readonly term: Translate<typeof vocabulary>;
  private readonly timesByMinute = new Map<number, string>();

  constructor(
    readonly setup: Setup,
    readonly language: Language,
  ) {
    this.t = translator(reportTexts, language);
    this.term = translator(vocabulary, language);
  }

  time(at: number): string {
    // Asking for a zone's offset is slow, and a report asks for each line.
    const minute = Math.floor(at / 60_000);
    const time = this.timesByMinute.get(minute) ?? eventClock(at, this.setup);
    this.timesByMinute.set(minute, time);
    return time;
  }

  name({ name, companionOf }: Named): string {
    return name ?? this.t('seatOf', { name: companionOf });
  }

  /** With whom, and in whose place. An unnamed seat's `name` has already said with whom. */
  company({ name, companionOf, inPlaceOf }: Named): string {
    return joined(
      name !== undefined && companionOf !== undefined && this.t('mark.with', { name: companionOf }),
      inPlaceOf && `${this.term('property.inPlaceOf')} ${inPlaceOf}`,
    );
  }

  table(label: string | undefined): string {
    if (label === undefined) return this.term('noTable');
    return /^\d/.test(label) ? this.term('tableNumber', { table: label }) : label;
  }

  arrival({ arrivedAt }: PersonLine): string {
    return arrivedAt === undefined ? this.t('mark.paper') : this.time(arrivedAt);
  }

  caveat(caveat: Caveat): string {
    if (caveat.kind === 'doors_unknown' || caveat.kind === 'doors_asked') return this.t(`caveat.${caveat.kind}`);
    if ('count' in caveat) return this.t(`caveat.${caveat.kind}`, { count: caveat.count });
    if (caveat.kind === 'hand_in') return this.t('caveat.hand_in', { name: caveat.displayName });
    const values = { name: caveat.displayName, time: this.time(caveat.heardAt) };
    if (caveat.userId === LAPTOP_USER_ID) return this.t('caveat.laptop', values);
    return caveat.waiting > 0
      ? this.t('caveat.waiting', { ...values, count: caveat.waiting })
      : this.t('caveat.silent', values);
  }
}

export function joined(...parts: (string | false | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
