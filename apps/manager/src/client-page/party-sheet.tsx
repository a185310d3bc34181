import { submissionProblem } from '@guestlist/client';
import { useClient, useEvent, useLanguage, useTexts } from '@guestlist/client/react';
import type { Intent, Party, Setup } from '@guestlist/domain';
import { clientPageTexts } from '@guestlist/messages/client-page';
import { refusalText } from '@guestlist/messages/refusals';
import { Plus } from 'lucide-react';
import { useState, type ReactElement } from 'react';
import styles from './client-page.module.css';
import { FormSheet, Question } from './form-sheet';
import { addingIntents, blankPerson, draftOf, editingIntents, type PartyDraft, type PersonDraft } from './party-draft';
import { PersonFields, TextField } from './person-fields';

/** The world's numbering plans are a fifth of the page. They load behind it, in time for a connection that drops later. */
const phoneReader = import('./phone-reader').catch(() => undefined);

interface PartySheetProps {
  setup: Setup;
  /** Left out for a new guest. */
  party: Party | undefined;
  onDone: (message?: string) => void;
}

export function PartySheet({ setup: { country, fields }, party, onDone }: PartySheetProps): ReactElement {
  const t = useTexts(clientPageTexts);
  const language = useLanguage();
  const event = useEvent();
  const { platform } = useClient();
  const [seenVersion] = useState(event.state.getState().version);
  const [initial] = useState<PartyDraft>(() =>
    party ? draftOf(party, country) : { guest: blankPerson(platform.newId()), phone: '', companions: [] },
  );
  const [draft, setDraft] = useState(initial);
  const [problems, setProblems] = useState<{ name?: string; phone?: string; form?: string }>({});
  const [isRemoving, setRemoving] = useState(false);
  const { guest, companions } = draft;
  const setCompanions = (next: PersonDraft[]): void => setDraft({ ...draft, companions: next });
  const who = companions.length > 0 ? `${guest.name.trim()} +${companions.length}` : guest.name.trim();

  async function send(intents: Intent[], message: string): Promise<void> {
    const isGone = party && !event.state.getState().list?.party(party.id);
    const form = isGone ? t('removedMeanwhile') : submissionProblem(await event.submit(intents), language);
    if (form) setProblems({ form });
    else onDone(message);
  }

  async function save(): Promise<void> {
    const hasNewPhone = draft.phone !== initial.phone && draft.phone.trim() !== '';
    const reader = hasNewPhone ? await phoneReader : undefined;
    if (hasNewPhone && !reader) return setProblems({ phone: t('phoneUnchecked') });
    const phone = reader?.normalizePhone(draft.phone, country);
    const isPhoneBad = hasNewPhone && phone === undefined;
    const name = guest.name.trim() ? undefined : refusalText({ code: 'name_required' }, language);
    if (name || isPhoneBad) return setProblems({ name, phone: isPhoneBad ? t('badPhone') : undefined });
    const intents = party ? editingIntents(initial, draft, phone, seenVersion) : addingIntents(draft, phone);
    await send(intents, t('saved', { who }));
  }

  const actions =
    party && isRemoving ? (
      <Question
        text={t('removeQuestion', { who })}
        yes={t('remove')}
        no={t('keep')}
        onYes={() => void send([{ kind: 'people.delete', personIds: [party.id] }], t('removed', { who }))}
        onNo={() => setRemoving(false)}
      />
    ) : (
      <>
        {party && (
          <button type="button" className={styles.danger} onClick={() => setRemoving(true)}>
            {t('remove')}
          </button>
        )}
        <button className={styles.main}>{t('save')}</button>
      </>
    );

  return (
    <FormSheet
      title={t(party ? 'edit' : 'add')}
      hasTyping={draft !== initial}
      problem={problems.form}
      actions={actions}
      onSubmit={save}
      onClose={() => onDone()}
    >
      <PersonFields
        person={guest}
        fields={fields}
        name={{ error: problems.name, 'data-first': party ? undefined : true }}
        onChange={(changed) => setDraft({ ...draft, guest: changed })}
      >
        <TextField
          type="tel"
          label={t('phone')}
          help={t('phoneHelp')}
          error={problems.phone}
          value={draft.phone}
          onChange={(phone) => setDraft({ ...draft, phone })}
        />
      </PersonFields>
      {companions.map((companion, index) => (
        <fieldset key={companion.id}>
          <legend>{t('companion', { number: index + 1 })}</legend>
          <button
            type="button"
            className={styles.plain}
            aria-label={t('removeCompanion', { number: index + 1 })}
            onClick={() => setCompanions(companions.filter((each) => each !== companion))}
          >
            {t('remove')}
          </button>
          <PersonFields
            person={companion}
            fields={fields}
            name={{
              help: companion.name ? undefined : t('companionHelp'),
              autoFocus: !initial.companions.some(({ id }) => id === companion.id),
            }}
            onChange={(changed) => setCompanions(companions.map((each) => (each === companion ? changed : each)))}
          />
        </fieldset>
      ))}
      <button
        type="button"
        className={styles.button}
        onClick={() => setCompanions([...companions, blankPerson(platform.newId())])}
      >
        <Plus /> {t('addCompanion')}
      </button>
    </FormSheet>
  );
}
