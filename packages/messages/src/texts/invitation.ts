import { zoneIfKnown, type AskedParty, type Language, type MessageKind, type Setup } from '@guestlist/domain';
import { defineTexts } from '../define-texts';
import { translator } from '../translator';

/** What guests are sent. `template` must stay word for word what docs/whatsapp.md has operators submit to Meta. */
export const invitationTexts = defineTexts(
  {
    template:
      'Hello, {{name}}! We are confirming the guest list for {{event}}, on {{occasion}}. Will you be joining us?\n\n{{page}}\n\nTap a button below to answer. To get no more messages, reply STOP.',
    invitation:
      'Hello, {{name}}! We are confirming the guest list for {{event}}, on {{occasion}}. Will you be joining us?\n\n{{page}}',
    reminder:
      'Hello, {{name}}! We are still waiting for your answer for {{event}}, on {{occasion}}. Will you be joining us?\n\n{{page}}',
    page: 'Answer for each person here: {{url}}',
    noPage: 'Your answer counts for everyone on your invitation.',
  },
  {
    template:
      'Olá, {{name}}! Estamos confirmando a lista de convidados de {{event}}, em {{occasion}}. Podemos contar com a sua presença?\n\n{{page}}\n\nToque em um botão abaixo para responder. Para não receber mais mensagens, responda SAIR.',
    invitation:
      'Olá, {{name}}! Estamos confirmando a lista de convidados de {{event}}, em {{occasion}}. Podemos contar com a sua presença?\n\n{{page}}',
    reminder:
      'Olá, {{name}}! Ainda aguardamos a sua resposta para {{event}}, em {{occasion}}. Podemos contar com a sua presença?\n\n{{page}}',
    page: 'Responda por cada pessoa aqui: {{url}}',
    noPage: 'A sua resposta vale para todos do seu convite.',
  },
);

/** A date and time on the event's wall clock, in words. */
export function longTime(at: number, timeZone: string, language: Language): string {
  return new Intl.DateTimeFormat(language, {
    dateStyle: 'long',
    timeStyle: 'short',
    timeZone: zoneIfKnown(timeZone),
  }).format(at);
}

/** Meta refuses a template value that holds a line break, a tab or a run of spaces. */
const oneLine = (text: string): string => text.replace(/\s+/g, ' ').trim();

export interface Wording {
  /** The template's {{1}} to {{4}}. */
  parameters: string[];
  readonly text: string;
}

/** Words an event's messages. `form` is the approved template, or a draft for the producer's own WhatsApp. */
export function invitationWriter(
  setup: Setup,
  form: 'template' | MessageKind,
): (party: Pick<AskedParty, 'name' | 'label' | 'askedAt'>, pageUrl: string | undefined) => Wording {
  const t = translator(invitationTexts, setup.language);
  function describe(other: AskedParty['askedAt']): { event: string; occasion: string } {
    const { startsAt, venue } = other ?? setup;
    const when = longTime(startsAt, setup.timeZone, setup.language);
    return {
      event: oneLine(other ? `${setup.name} · ${other.name}` : setup.name),
      occasion: oneLine(venue ? `${when} (${venue})` : when),
    };
  }
  const main = describe(undefined);
  return (party, url) => {
    const { event, occasion } = party.askedAt ? describe(party.askedAt) : main;
    const name = oneLine(party.label ?? party.name);
    const page = url ? t('page', { url }) : t('noPage');
    return {
      parameters: [name, event, occasion, page],
      // Worded on demand: a send needs only the parameters.
      get text() {
        return t(form, { name, event, occasion, page });
      },
    };
  };
}
