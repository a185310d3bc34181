import { messageKinds, type MessageKind, type MessageTexts, type MessageWords, type Setup } from '@guestlist/domain';
import { wordsOf, type WordsSource } from '@guestlist/messages/message-writer';

export const wordParts = ['text', 'subject', 'line'] as const satisfies (keyof MessageWords)[];
export type WordsKey = `${MessageKind} ${keyof MessageWords}`;

/** Flat, so that a draft holds only the parts that were typed in and follows others' edits of the rest. */
export type MessageForm = Record<'sender' | 'replyTo' | WordsKey, string>;

export function formOf(setup: WordsSource): MessageForm {
  const { sender = '', replyTo = '' } = setup.messages ?? {};
  const words = messageKinds.flatMap((kind) =>
    wordParts.map((part) => [`${kind} ${part}`, wordsOf(setup, kind)[part]]),
  );
  return { sender, replyTo, ...(Object.fromEntries(words) as Record<WordsKey, string>) };
}

/** What is empty or still the default is not stored, and so follows the event's language. */
export function textsOf(form: MessageForm, { language, occasions }: Setup): MessageTexts {
  const usual = formOf({ language, occasions });
  const own = (key: keyof MessageForm): string | undefined =>
    form[key] === usual[key] ? undefined : form[key].trim() || undefined;
  const texts: MessageTexts = { sender: own('sender'), replyTo: own('replyTo') };
  for (const kind of messageKinds)
    texts[kind] = Object.fromEntries(wordParts.map((part) => [part, own(`${kind} ${part}`)]));
  return texts;
}
