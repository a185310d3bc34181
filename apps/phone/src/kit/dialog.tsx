import { useLeaving, useTexts, type TypedWork } from '@guestlist/client/react';
import { editingTexts } from '@guestlist/messages/editing';
import { phoneCommon } from '@guestlist/messages/phone-common';
import type { ReactElement, ReactNode } from 'react';
import { Modal, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { AboveKeyboard } from './above-keyboard';
import { Button, IconButton } from './button';
import { Pressable, View } from './elements';
import { Resumed } from './resumed';
import { Text } from './text';
import { column, cornerRadius, space, themedStyles, useColours } from './theme';
import { TypingContext } from './typing';
import { useBrowserBack } from './use-browser-back';

interface Props {
  title: string;
  onClose: () => void;
  /** From `useLiveForm`. Without it, closing asks once anything inside has been typed in. */
  draft?: TypedWork;
  children: ReactNode;
}

/** Open while it is mounted. It sits at the bottom, in reach of a thumb. */
export function Dialog({ title, onClose, draft, children }: Props): ReactElement {
  const t = useTexts(phoneCommon);
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const editing = useTexts(editingTexts);
  const { isAsking, leave, stay, discard, noteTyping } = useLeaving(draft, onClose);
  useBrowserBack(leave);
  return (
    <Modal transparent aria-label={title} onRequestClose={leave} supportedOrientations={['portrait', 'landscape']}>
      <View style={[StyleSheet.absoluteFill, styles.veil, { backgroundColor: useColours().paper }]} />
      <AboveKeyboard style={styles.stage}>
        {!draft && (
          <Pressable
            aria-hidden
            tabIndex={-1}
            pressedColour="transparent"
            onPress={leave}
            style={StyleSheet.absoluteFill}
          />
        )}
        <View style={[styles.sheet, { marginTop: top + space.sm, marginBottom: bottom + space.sm }]}>
          <View style={styles.header}>
            <Text role="heading" aria-level={2} variant="title" style={styles.title}>
              {title}
            </Text>
            <IconButton icon="close" label={t('close')} onPress={leave} />
          </View>
          {isAsking && (
            <View style={[styles.content, styles.question]}>
              <Text role="alert">{editing('discardQuestion')}</Text>
              <Button kind="danger" label={editing('discard')} onPress={discard} />
              <Button label={editing('keepEditing')} onPress={stay} />
            </View>
          )}
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            <Resumed draft={isAsking ? undefined : draft} />
            <TypingContext value={noteTyping}>{children}</TypingContext>
          </ScrollView>
        </View>
      </AboveKeyboard>
    </Modal>
  );
}

interface Question {
  title: string;
  detail: string;
  action: string;
}

const useQuestion = create<{ asked?: Question & { answer: (yes: boolean) => void } }>(() => ({}));

/** Asks before something that cannot be undone. `Alert.alert` would do nothing in a browser. */
export function confirm(question: Question): Promise<boolean> {
  return new Promise((resolve) => {
    const answer = (yes: boolean): void => {
      useQuestion.setState({ asked: undefined });
      resolve(yes);
    };
    useQuestion.setState({ asked: { ...question, answer } });
  });
}

export function Confirmations(): ReactNode {
  const t = useTexts(phoneCommon);
  const { asked } = useQuestion();
  if (!asked) return null;
  return (
    <Dialog title={asked.title} onClose={() => asked.answer(false)}>
      <Text>{asked.detail}</Text>
      <Button kind="danger" label={asked.action} onPress={() => asked.answer(true)} />
      <Button label={t('cancel')} onPress={() => asked.answer(false)} />
    </Dialog>
  );
}

const useStyles = themedStyles((colours) => ({
  veil: { opacity: 0.85 },
  stage: { flex: 1, justifyContent: 'flex-end', paddingHorizontal: space.sm },
  sheet: {
    ...column,
    position: 'relative',
    flexShrink: 1,
    backgroundColor: colours.sheet,
    borderWidth: 2,
    borderColor: colours.ink,
    borderRadius: cornerRadius,
  },
  header: { flexDirection: 'row', alignItems: 'flex-start', paddingLeft: space.lg, paddingTop: space.xs },
  title: { flex: 1, paddingTop: space.sm },
  question: { borderBottomWidth: 1, borderColor: colours.edge },
  content: { padding: space.lg, paddingTop: space.sm, gap: space.md },
}));
