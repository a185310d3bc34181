import { useAct, useClient, useDraft, useEvent, useEventState, useLanguage, useTexts } from '@guestlist/client/react';
import {
  fold,
  newPartyFrom,
  partyEditIntents,
  partyFormOf,
  partyFormSchema,
  type Intent,
  type Party,
  type PersonForm,
  type Setup,
} from '@guestlist/domain';
import { clientPageTexts } from '@guestlist/messages/client-page';
import { refusalText } from '@guestlist/messages/refusals';
import { useState, type ReactElement } from 'react';
import * as v from 'valibot';
import styles from './buttons.module.css';
import { Companions } from './companions';
import { FormSheet, Question } from './form-sheet';
import { loadPhoneReader } from './load-phone-reader';
import { PersonFields, TextField } from './person-fields';
import { SubstituteChoice } from './substitute-choice';
import { isSubstitute, type SubstituteChoices } from './substitutes';
import { namesOn, peopleInName } from './typed-name';

type Problems = Partial<Record<'name' | 'phone' | 'form', string>>;

interface PartySheetProps {
  setup: Setup;
  /** Left out for a new guest. */
  party: Party | undefined;
  onDone: () => void;
}

export function PartySheet({ setup, party, onDone }: PartySheetProps): ReactElement {
  const t = useTexts(clientPageTexts);
  const language = useLanguage();
  const event = useEvent();
  const { platform } = useClient();
  const act = useAct();
  const [opened] = useState(() => party ?? { id: platform.newId() });
  const current = useEventState(({ list }) => party && list?.party(party.id));
  const live = partyFormOf(current ?? opened, setup);
  const draft = useDraft(`party/${party?.id ?? 'new'}`, { ...live, substitutes: {} as SubstituteChoices });
  const { values } = draft;
  const [problems, setProblems] = useState<Problems>({});
  const [isRemoving, setRemoving] = useState(false);
  const [doubted, setDoubted] = useState<string>();
  const { country, fields } = setup;
  const who = values.name.trim() + (values.companions.length > 0 ? ` +${values.companions.length}` : '');

  async function send(intents: Intent[], done: string): Promise<void> {
    if (party && !current) return setProblems({ form: t('removedMeanwhile') });
    if (!(await act(intents, { done, onProblem: (text) => setProblems({ form: `${who} · ${text}` }) }))) return;
    draft.discard();
    onDone();
  }

  /** The inputs stop at their greatest lengths, so only the name or a number field can be at fault. */
  function problemsWith([issue]: [v.BaseIssue<unknown>, ...unknown[]]): Problems {
    const path = v.getDotPath(issue);
    if (path === 'name') return { name: refusalText({ code: 'name_required' }, language) };
    const field = fields.find(({ id }) => path === `values.${id}`)?.label;
    return { form: refusalText(field ? { code: 'not_a_number', field } : { code: 'invalid' }, language) };
  }

  /** Says once what would put the count wrong. Saved again, the same name is taken as it is. */
  async function doubtAbout(name: string): Promise<string | undefined> {
    if (fold(name) === fold(live.name) || name === doubted) return undefined;
    setDoubted(name);
    const people = await peopleInName(values, country, () => platform.newId());
    if (people) {
      draft.set(people);
      return t('severalInName', { count: 1 + people.companions.length });
    }
    const { list } = event.state.getState();
    return list && namesOn(list).has(fold(name)) ? t('sameName', { name }) : undefined;
  }

  async function save(): Promise<void> {
    const parsed = v.safeParse(partyFormSchema(fields), values);
    if (!parsed.success) return setProblems(problemsWith(parsed.issues));
    const saved = parsed.output;
    if (saved.phone !== live.phone && saved.phone !== '') {
      const read = await loadPhoneReader();
      const phone = read?.(saved.phone, country);
      if (phone === undefined) return setProblems({ phone: t(read ? 'badPhone' : 'phoneUnchecked') });
      saved.phone = phone;
    }
    const doubt = await doubtAbout(saved.name);
    if (doubt) return setProblems({ form: doubt });
    const { list } = event.state.getState();
    const substitutions = [saved, ...saved.companions]
      .filter((person) => isSubstitute(live, person, values.substitutes))
      .map(({ id, name }): Intent => ({ kind: 'people.substitute', personId: id, name }));
    const intents: Intent[] =
      party && list
        ? partyEditIntents(list, live, saved, draft.seenVersion, 'client')
        : [{ kind: 'party.add', party: newPartyFrom(saved), origin: 'client' }];
    await send([...substitutions, ...intents], t('saved', { who }));
  }

  const substituteChoice = (person: PersonForm): ReactElement => (
    <SubstituteChoice
      live={live}
      person={person}
      choices={values.substitutes}
      onChange={(substitutes) => draft.set({ substitutes })}
    />
  );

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
      draft={draft}
      problem={problems.form}
      actions={actions}
      onSubmit={save}
      onClose={onDone}
    >
      <PersonFields
        person={values}
        fields={fields}
        name={{ help: party && t('substituteHelp'), error: problems.name, 'data-first': party ? undefined : true }}
        onChange={draft.set}
      >
        {substituteChoice(values)}
        <TextField
          type="tel"
          label={t('phone')}
          help={t('phoneHelp')}
          error={problems.phone}
          value={values.phone}
          onChange={(phone) => draft.set({ phone })}
        />
      </PersonFields>
      <Companions
        party={values}
        fields={fields}
        underName={substituteChoice}
        onChange={(companions) => draft.set({ companions })}
      />
    </FormSheet>
  );
}
