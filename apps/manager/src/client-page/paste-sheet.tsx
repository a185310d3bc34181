import type { ApiError } from '@guestlist/client';
import { useAct, useClient, useDraft, useEvent, useTexts } from '@guestlist/client/react';
import { formatPhone, type Setup, type WordedWarning } from '@guestlist/domain';
import { clientPageTexts } from '@guestlist/messages/client-page';
import { hostPageTexts } from '@guestlist/messages/host-page';
import { vocabulary } from '@guestlist/messages/vocabulary';
import { useId, useState, type ReactElement } from 'react';
import buttonStyles from './buttons.module.css';
import fieldStyles from './fields.module.css';
import noteStyles from './notes.module.css';
import rowStyles from './party-rows.module.css';
import { FormSheet } from './form-sheet';
import { leftWithoutPlace, pastedParties, type PastedParty } from './pasted-parties';
import { readPasted } from './read-pasted';

interface Preview {
  rows: (PastedParty & { isChosen: boolean })[];
  warnings: WordedWarning[];
}

export function PasteSheet({ setup, onDone }: { setup: Setup; onDone: () => void }): ReactElement {
  const t = useTexts(clientPageTexts);
  const word = useTexts(vocabulary);
  const hostText = useTexts(hostPageTexts);
  const act = useAct();
  const client = useClient();
  const event = useEvent();
  const id = useId();
  const draft = useDraft('pasted-list', { text: '' });
  const { text } = draft.values;
  const [preview, setPreview] = useState<Preview>();
  const [problem, setProblem] = useState<string>();
  const chosen = preview?.rows.filter(({ isChosen }) => isChosen).map(({ party }) => party) ?? [];
  const count = chosen.reduce((people, { companions }) => people + 1 + companions.length, 0);

  function show(next: Preview | undefined): void {
    setPreview(next);
    setProblem(undefined);
  }

  async function read(): Promise<void> {
    const reading = await readPasted(client, event.eventId, text, setup.country).catch((error: ApiError) =>
      setProblem(error.message),
    );
    const { list } = event.state.getState();
    if (!reading || !list) return;
    if (reading.parties.length === 0) return setProblem(t('nobodyRead'));
    const rows = pastedParties(
      reading,
      list,
      () => client.platform.newId(),
      (answer) => word(`rsvp.${answer}`),
    );
    show({
      rows: rows.map((row) => ({ ...row, isChosen: !row.isListed && !row.isDeclined })),
      // A repeated name is marked on its own row, and starts unticked.
      warnings: reading.warnings.filter(({ code }) => code !== 'name_repeated'),
    });
  }

  async function add(): Promise<void> {
    const { list } = event.state.getState();
    const names =
      list &&
      leftWithoutPlace(list, chosen)
        .map(({ name }) => name)
        .join(', ');
    if (names) return setProblem(hostText('noRoom', { names }));
    const intents = chosen.map((party) => ({ kind: 'party.add', party, origin: 'client' }) as const);
    if (!(await act(intents, { done: t('addedAll', { count }), onProblem: setProblem }))) return;
    draft.discard();
    onDone();
  }

  const actions = (
    <>
      {preview && (
        <button type="button" className={buttonStyles.button} onClick={() => show(undefined)}>
          {t('back')}
        </button>
      )}
      <button className={buttonStyles.main} disabled={preview ? count === 0 : text.trim() === ''}>
        {preview ? t('addAll', { count }) : t('read')}
      </button>
    </>
  );

  return (
    <FormSheet
      title={t('paste')}
      draft={draft}
      problem={problem}
      actions={actions}
      onSubmit={preview ? add : read}
      onClose={onDone}
    >
      {preview ? (
        <Choices preview={preview} country={setup.country} onChange={show} />
      ) : (
        <div className={fieldStyles.field}>
          <label htmlFor={id}>{t('pasteLabel')}</label>
          <textarea
            id={id}
            data-first
            rows={10}
            className={fieldStyles.input}
            placeholder={t('pasteExample')}
            value={text}
            onChange={({ target }) => draft.set({ text: target.value })}
          />
          <small>{t('pasteHelp')}</small>
        </div>
      )}
    </FormSheet>
  );
}

interface ChoicesProps {
  preview: Preview;
  country: string;
  onChange: (preview: Preview) => void;
}

function Choices({ preview: { rows, warnings }, country, onChange }: ChoicesProps): ReactElement {
  const t = useTexts(clientPageTexts);
  const toggle = (partyId: string): void =>
    onChange({
      warnings,
      rows: rows.map((row) => (row.party.id === partyId ? { ...row, isChosen: !row.isChosen } : row)),
    });
  return (
    <>
      <p>{t('check')}</p>
      {warnings.length > 0 && (
        <ul className={noteStyles.note}>
          {warnings.map(({ row, message }, index) => (
            <li key={index}>{row === undefined ? message : t('line', { row, reason: message })}</li>
          ))}
        </ul>
      )}
      <div>
        {rows.map(({ party, isListed, isDeclined, isChosen }) => {
          const companions = party.companions.flatMap(({ name }) => name ?? []);
          const details = [
            companions.join(', '),
            party.phone && formatPhone(party.phone, country),
            party.notes && t('remark', { text: party.notes }),
          ];
          return (
            <label key={party.id} className={fieldStyles.choice}>
              <input type="checkbox" checked={isChosen} onChange={() => toggle(party.id)} />
              <span>
                <span className={rowStyles.guest}>
                  {party.name}
                  {party.companions.length > 0 && ` +${party.companions.length}`}
                </span>{' '}
                <small>{details.filter(Boolean).join(' · ')}</small>{' '}
                {isListed && <small className={rowStyles.unsent}>{t('listedAlready')}</small>}{' '}
                {isDeclined && <small className={rowStyles.unsent}>{t('notComing')}</small>}
              </span>
            </label>
          );
        })}
      </div>
    </>
  );
}
