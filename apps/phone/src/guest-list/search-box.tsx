import { useTexts, useWholeEvent } from '@guestlist/client/react';
import { phoneDoor } from '@guestlist/messages/phone-door';
import { memo, type RefObject, type ReactElement } from 'react';
import { StyleSheet, type TextInput } from 'react-native';
import { Icon, IconButton, Input, space, touchTarget, View } from '../kit';
import { setQuery, useSearch, type RowTarget } from './door-state';
import { useRowKeys } from './use-row-keys';

interface Props {
  input: RefObject<TextInput | null>;
  onCheckIn: (target: RowTarget) => unknown;
}

export function SearchBox({ input, onCheckIn }: Props): ReactElement {
  const t = useTexts(phoneDoor);
  const query = useSearch((search) => search.query ?? '');
  const onKeyPress = useRowKeys(onCheckIn);
  const event = useWholeEvent();
  function type(text: string): void {
    event.noteTyping();
    setQuery(text);
  }
  return (
    <View style={styles.box}>
      <Input
        ref={input}
        role="searchbox"
        aria-label={t('search')}
        placeholder={t('searchHint')}
        value={query}
        onChangeText={type}
        onKeyPress={onKeyPress}
        autoCapitalize="none"
        spellCheck={false}
        enterKeyHint="search"
        style={styles.input}
      />
      <Trimmings input={input} canClear={query !== ''} />
    </View>
  );
}

const Trimmings = memo(function Trimmings({
  input,
  canClear,
}: {
  input: RefObject<TextInput | null>;
  canClear: boolean;
}): ReactElement {
  const t = useTexts(phoneDoor);
  function clear(): void {
    setQuery('');
    input.current?.focus();
  }
  return (
    <>
      <View style={styles.glass}>
        <Icon name="search" tone="faded" />
      </View>
      {canClear && (
        <View style={styles.clear}>
          <IconButton icon="close" label={t('clearSearch')} onPress={clear} />
        </View>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  box: { position: 'relative', justifyContent: 'center', marginHorizontal: space.lg, marginTop: space.sm },
  input: { paddingHorizontal: touchTarget - space.xs },
  glass: { position: 'absolute', left: space.md, pointerEvents: 'none' },
  clear: { position: 'absolute', right: 0 },
});
