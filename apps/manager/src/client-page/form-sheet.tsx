import { useLeaving, useTexts, type TypedWork } from '@guestlist/client/react';
import { clientPageTexts } from '@guestlist/messages/client-page';
import { editingTexts } from '@guestlist/messages/editing';
import { X } from 'lucide-react';
import { useId, useState, type ReactElement, type ReactNode } from 'react';
import { flushSync } from 'react-dom';
import { showModal } from './show-modal';
import buttonStyles from './buttons.module.css';
import fieldStyles from './fields.module.css';
import styles from './form-sheet.module.css';
import noteStyles from './notes.module.css';
import { useBackButton } from './use-back-button';

interface FormSheetProps {
  title: string;
  draft: TypedWork | null;
  problem: string | undefined;
  actions: ReactNode;
  onSubmit: () => Promise<void>;
  onClose: () => void;
  children: ReactNode;
}

/** A form that fills a phone's screen, and is a dialog on a larger one. */
export function FormSheet(props: FormSheetProps): ReactElement {
  const { title, draft, problem, actions, onSubmit, onClose, children } = props;
  const t = useTexts(clientPageTexts);
  const titleId = useId();
  const editing = useTexts(editingTexts);
  const [isBusy, setBusy] = useState(false);
  const { isAsking, leave, stay, discard } = useLeaving(draft, onClose);
  useBackButton(leave);
  return (
    <dialog
      ref={showModal}
      className={styles.dialog}
      aria-labelledby={titleId}
      onCancel={(event) => {
        event.preventDefault();
        leave();
      }}
      // A browser lets a page refuse only one Escape in a row.
      onClose={({ currentTarget: dialog }) => dialog.isConnected && !dialog.open && dialog.showModal()}
    >
      <form
        noValidate
        aria-busy={isBusy}
        onSubmit={(event) => {
          event.preventDefault();
          if (isBusy) return;
          setBusy(true);
          const form = event.currentTarget;
          void onSubmit().finally(() => {
            // Drawn at once, so that a field at fault is marked and can be brought into view.
            flushSync(() => setBusy(false));
            form.querySelector<HTMLElement>('[aria-invalid="true"]')?.focus();
          });
        }}
      >
        <header>
          <h2 id={titleId}>{title}</h2>
          <button type="button" className={buttonStyles.plain} aria-label={t('close')} onClick={leave}>
            <X />
          </button>
        </header>
        <div className={styles.body}>
          {draft?.isResumed && <p className={noteStyles.note}>{editing('unsaved')}</p>}
          {children}
        </div>
        <footer className={buttonStyles.actions}>
          {problem && (
            <p role="alert" className={fieldStyles.problem}>
              {problem}
            </p>
          )}
          {isAsking ? (
            <Question
              text={editing('discardQuestion')}
              yes={editing('discard')}
              no={editing('keepEditing')}
              onYes={discard}
              onNo={stay}
            />
          ) : (
            actions
          )}
        </footer>
      </form>
    </dialog>
  );
}

interface QuestionProps {
  text: string;
  yes: string;
  no: string;
  onYes: () => void;
  onNo: () => void;
}

export function Question({ text, yes, no, onYes, onNo }: QuestionProps): ReactElement {
  return (
    <>
      <p role="alert">{text}</p>
      <button type="button" className={buttonStyles.button} autoFocus onClick={onNo}>
        {no}
      </button>
      <button type="button" className={buttonStyles.danger} onClick={onYes}>
        {yes}
      </button>
    </>
  );
}
