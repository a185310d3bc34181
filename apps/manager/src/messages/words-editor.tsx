import { useEventState, useTexts, type FormDraft } from '@guestlist/client/react';
import {
  messageLengths,
  placeholderMark,
  placeholders,
  unknownMarkIn,
  type Language,
  type MessageKind,
  type MessageWords,
} from '@guestlist/domain';
import { messagesPageTexts } from '@guestlist/messages/messages-page';
import { Button, Group, Text, Textarea } from '@mantine/core';
import { useRef, type ReactElement } from 'react';
import { formOf, wordParts, type MessageForm, type WordsKey } from './message-form';

interface Props {
  draft: FormDraft<MessageForm>;
  kind: MessageKind;
  language: Language;
  hasTemplates: boolean;
}

export function WordsEditor({ draft, kind, language, hasTemplates }: Props): ReactElement {
  const t = useTexts(messagesPageTexts);
  const text = useRef<HTMLTextAreaElement>(null);
  const lastFocused = useRef<HTMLTextAreaElement>(null);
  const occasions = useEventState((state) => state.setup?.occasions);
  const usual = formOf({ language, occasions });
  const keys = wordParts.map((part): WordsKey => `${kind} ${part}`);

  function insert(mark: string): void {
    const input = lastFocused.current ?? text.current;
    if (!input) return;
    if (!lastFocused.current) input.selectionStart = input.value.length;
    if (input.value.length + mark.length <= input.maxLength)
      input.setRangeText(mark, input.selectionStart, input.selectionEnd, 'end');
    input.focus();
    draft.set({ [input.name]: input.value });
  }

  function field(part: keyof MessageWords): ReactElement {
    const key: WordsKey = `${kind} ${part}`;
    const mark = unknownMarkIn(draft.values[key]);
    return (
      <Textarea
        ref={part === 'text' ? text : undefined}
        name={key}
        w="100%"
        autosize
        minRows={part === 'text' ? 9 : 1}
        maxLength={messageLengths[part]}
        label={t(part)}
        description={part === 'line' && t('lineHint')}
        error={mark && t('unknownMark', { mark })}
        value={draft.values[key]}
        onFocus={({ currentTarget }) => (lastFocused.current = currentTarget)}
        onChange={({ target }) => draft.set({ [key]: target.value })}
      />
    );
  }

  return (
    <>
      {field('text')}
      <Group gap={6} role="group" aria-label={t('insert')}>
        {placeholders
          .filter((placeholder) => occasions || placeholder !== 'occasions')
          .map((placeholder) => placeholderMark(placeholder, language))
          .map((mark) => (
            <Button key={mark} variant="default" size="compact-sm" onClick={() => insert(mark)}>
              {mark}
            </Button>
          ))}
        <Text size="xs" c="var(--faded)">
          {t('placeholders')}
        </Text>
      </Group>
      {field('subject')}
      {hasTemplates && field('line')}
      <Button
        variant="subtle"
        size="compact-sm"
        disabled={keys.every((key) => draft.values[key] === usual[key])}
        onClick={() => draft.set(Object.fromEntries(keys.map((key) => [key, usual[key]])))}
      >
        {t('reset')}
      </Button>
    </>
  );
}
