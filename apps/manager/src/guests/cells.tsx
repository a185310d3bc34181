import { useEventState, useTexts } from '@guestlist/client/react';
import {
  everyoneIn,
  isInvited,
  presenceOf,
  rehearsedRsvpOf,
  rsvpOf,
  type NamedPerson,
  type Rsvp,
} from '@guestlist/domain';
import { guestTexts } from '@guestlist/messages/manager-guests';
import { vocabulary } from '@guestlist/messages/vocabulary';
import { Check, Clock, PanelRight } from 'lucide-react';
import { useLayoutEffect, type ReactElement, type ReactNode, type SyntheticEvent } from 'react';
import type { RenderEditCellProps } from 'react-data-grid';
import type { GuestColumn } from './columns';
import styles from './guests.module.css';
import type { ShownPerson } from './shown-people';

/** A row while its cell is being typed in. */
export type GridRow = NamedPerson & { typed?: string };

/** A cell follows its own party, so a live change repaints that party's cells and nothing else. */
function useFreshRow(row: NamedPerson): NamedPerson {
  const { id } = row.person;
  const party = useEventState(({ list }) => list?.partyOf(id)) ?? row.party;
  return party === row.party ? row : { party, person: everyoneIn(party).find((each) => each.id === id) ?? row.person };
}

interface NameProps {
  row: ShownPerson;
  /** Whether the row above is of the same party. */
  continuesParty: boolean;
  onOpen: (partyId: string) => void;
}

export function NameCell({ row, continuesParty, onOpen }: NameProps): ReactElement {
  const t = useTexts(guestTexts);
  const word = useTexts(vocabulary);
  const { party, person } = useFreshRow(row);
  const isPending = useEventState((state) => state.connection === 'paused' && state.pendingParties.has(party.id));
  const isGuest = person.id === party.id;
  return (
    <span className={styles.name} data-indented={(!isGuest && continuesParty) || undefined}>
      <span>
        {person.name === undefined ? (
          <i>{word('unnamedSeat')}</i>
        ) : (
          <bdi className={isGuest ? 'serif' : undefined}>{person.name}</bdi>
        )}
        {!isGuest && !continuesParty && <small> {t('with', { name: party.name })}</small>}
      </span>
      {row.isSimilar && <small>{t('similarMark')}</small>}
      {isPending && <Clock size={14} aria-label={t('pendingSync')} />}
      <button
        type="button"
        tabIndex={-1}
        aria-label={t('open', { name: person.name ?? party.name })}
        onFocus={(focusing) => {
          // The cell keeps the keyboard, or the grid would be left without a tab stop.
          focusing.stopPropagation();
          focusing.currentTarget.closest<HTMLElement>('[role="gridcell"]')?.focus();
        }}
        onClick={() => onOpen(party.id)}
      >
        <PanelRight size={15} />
      </button>
    </span>
  );
}

function RehearsedRsvp({ rsvp }: { rsvp: Rsvp }): ReactElement {
  const t = useTexts(guestTexts);
  const word = useTexts(vocabulary);
  return <i data-tone="none">{t('rehearsal', { rsvp: word(`rsvp.${rsvp}`) })}</i>;
}

export function TextCell({ row, column }: { row: NamedPerson; column: GuestColumn }): ReactNode {
  const fresh = useFreshRow(row);
  const { party, person } = fresh;
  if (column.ofParty && person.id !== party.id) return null;
  const answering = column.answering?.(person);
  if (answering && !isInvited(party, answering)) return <i data-tone="none">{column.text(fresh)}</i>;
  const rehearsed = answering && rehearsedRsvpOf(answering);
  if (rehearsed) return <RehearsedRsvp rsvp={rehearsed} />;
  const tone = column.key === 'presence' ? presenceOf(person).status : answering && rsvpOf(answering);
  return (
    <span data-tone={tone}>
      {tone === 'present' && <Check size={14} />} {column.text(fresh)}
    </span>
  );
}

function focusAndSelect(input: HTMLTextAreaElement | HTMLSelectElement | null): void {
  input?.focus();
  if (input instanceof HTMLTextAreaElement) input.select();
}

/** In an open cell the clipboard works on the text. The grid would paste a second time, over the cells below too. */
const keepFromGrid = (event: SyntheticEvent): void => event.stopPropagation();

interface EditorProps extends RenderEditCellProps<GridRow> {
  of: GuestColumn;
  onEditing: (isEditing: boolean) => void;
}

export function CellEditor({ row, onRowChange, of, onEditing }: EditorProps): ReactElement {
  useLayoutEffect(() => {
    onEditing(true);
    return () => onEditing(false);
  }, [onEditing]);
  const shown = of.text(useFreshRow(row));
  const field = {
    ref: focusAndSelect,
    className: styles.editor,
    'aria-label': of.label,
    value: row.typed ?? shown,
    onCopy: keepFromGrid,
    onPaste: keepFromGrid,
    onChange({ target }: { target: HTMLTextAreaElement | HTMLSelectElement }) {
      target.setCustomValidity('');
      onRowChange({ ...row, typed: target.value });
    },
  };
  if (!of.options) return <textarea {...field} rows={1} wrap="off" />;
  return (
    <select {...field}>
      {[...new Set([...of.options, shown])].map((option) => (
        <option key={option}>{option}</option>
      ))}
    </select>
  );
}
