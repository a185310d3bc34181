import { submissionProblem } from '@guestlist/client';
import { useClient, useEvent, useLanguage, useTexts } from '@guestlist/client/react';
import {
  newPartyFrom,
  partyEditIntents,
  partyFormOf,
  partyFormSchema,
  personFormOf,
  type Intent,
  type Party,
  type PersonForm,
  type Setup,
} from '@guestlist/domain';
import { clientPageTexts } from '@guestlist/messages/client-page';
import { refusalText } from '@guestlist/messages/refusals';
import { Plus } from 'lucide-react';
import { useState, type ReactElement } from 'react';
import * as v from 'valibot';
import styles from './buttons.module.css';
import { FormSheet, Question } from './form-sheet';
import { loadPhoneReader } from './load-phone-reader';
import { PersonFields, TextField } from './person-fields';

type Problems = Partial<Record<'name' | 'phone' | 'form', string>>;

interface PartySheetProps {
  setup: Setup;
  /** Left out for a new guest. */
  party: Party | undefined;
  onDone: (message?: string) => void;
}

export function PartySheet({ setup, party, onDone }: PartySheetProps): ReactElement {
  const t = useTexts(clientPageTexts);
  const language = useLanguage();
  const event = useEvent();
  const { platform } = useClient();
  const [seenVersion] = useState(event.state.getState().version);
  const [initial] = useState(() => partyFormOf(party ?? { id: platform.newId() }, setup));
  const [draft, setDraft] = useState(initial);
  const [problems, setProblems] = useState<Problems>({});
  const [isRemoving, setRemoving] = useState(false);
  const { country, fields } = setup;
  const { companions } = draft;
  const setCompanions = (next: PersonForm[]): void => setDraft({ ...draft, companions: next });
  const who = companions.length > 0 ? `${draft.name.trim()} +${companions.length}` : draft.name.trim();

  async function send(intents: Intent[], message: string): Promise<void> {
    const isGone = party && !event.state.getState().list?.party(party.id);
    const form = isGone ? t('removedMeanwhile') : submissionProblem(await event.submit(intents), language);
    if (form) setProblems({ form });
    else onDone(message);
  }

  /** The inputs stop at their greatest lengths, so only the name or a number field can be at fault. */
  function problemsWith([issue]: [v.BaseIssue<unknown>, ...unknown[]]): Problems {
    const path = v.getDotPath(issue);
    if (path === 'name') return { name: refusalText({ code: 'name_required' }, language) };
    const field = fields.find(({ id }) => path === `values.${id}`)?.label;
    return { form: refusalText(field ? { code: 'not_a_number', field } : { code: 'invalid' }, language) };
  }

  async function save(): Promise<void> {
    const parsed = v.safeParse(partyFormSchema(fields), draft);
    if (!parsed.success) return setProblems(problemsWith(parsed.issues));
    const saved = parsed.output;
    if (saved.phone !== initial.phone && saved.phone !== '') {
      const read = await loadPhoneReader();
      const phone = read?.(saved.phone, country);
      if (phone === undefined) return setProblems({ phone: t(read ? 'badPhone' : 'phoneUnchecked') });
      saved.phone = phone;
    }
    const { list } = event.state.getState();
    const intents: Intent[] =
      party && list
        ? partyEditIntents(list, initial, saved, seenVersion, 'client')
        : [{ kind: 'party.add', party: newPartyFrom(saved), origin: 'client' }];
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
        person={draft}
        fields={fields}
        name={{ error: problems.name, 'data-first': party ? undefined : true }}
        onChange={(changed) => setDraft({ ...draft, ...changed })}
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
            guestsTable={draft.table}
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
        onClick={() => setCompanions([...companions, personFormOf({ id: platform.newId() })])}
      >
        <Plus /> {t('addCompanion')}
      </button>
    </FormSheet>
  );
}
