import {
  isCounted,
  isInvited,
  occasionsInviting,
  type EventList,
  type Intent,
  type Language,
  type Party,
  type Person,
} from '@guestlist/domain';
import { translator } from '@guestlist/messages';
import { occasionWords } from '@guestlist/messages/occasion-words';
import { wordNames, type StatusWording } from './status-wording';

/** The status of someone who is not expected at the occasion shown, and has not come. */
export function wordUninvited(
  list: EventList,
  party: Party,
  person: Person,
  language: Language,
): StatusWording | undefined {
  if (isCounted(party, person) || isInvited(party, person)) return undefined;
  const t = translator(occasionWords, language);
  const occasions = occasionsInviting(list, party, person).join(', ');
  return { tone: 'caution', text: occasions ? t('onlyInvitedTo', { occasions }) : t('notInvited') };
}

/** What to ask before these intents let in someone with no invitation. */
export function walkInQuestion(
  list: EventList,
  intents: readonly Intent[],
  language: Language,
): { title: string; detail: string; action: string } | undefined {
  const lines = intents.flatMap((intent) => {
    if (intent.kind !== 'attendance' || intent.action !== 'in') return [];
    const [party, person] = [list.partyOf(intent.personId), list.person(intent.personId)];
    const status = party && person && wordUninvited(list, party, person, language);
    return status ? `${wordNames([person], language)}: ${status.text}` : [];
  });
  if (lines.length === 0) return undefined;
  const t = translator(occasionWords, language);
  return { title: t('notExpected'), detail: lines.join('\n'), action: t('admitAsWalkIn') };
}
