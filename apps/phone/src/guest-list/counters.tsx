import { useCounters, useEventState, useLanguage, useTexts } from '@guestlist/client/react';
import { phoneDoor } from '@guestlist/messages/phone-door';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { space, Text, View } from '../kit';

export function Counters(): ReactElement {
  const t = useTexts(phoneDoor);
  const language = useLanguage();
  const counts = useEventState((state) => state.counts);
  // Part of a list gives only a floor.
  const more = useEventState((state) => (state.complete ? '' : '+'));
  const shown = useCounters({
    early: ['confirmed', 'awaited', 'notArrived'],
    onTheDay: ['present', 'walkIns', 'left', 'notArrived'],
  }).filter(({ name, count }) => name !== 'left' || count > 0);
  return (
    <View style={styles.counters}>
      {shown.map(({ name, label, count }) => {
        const figure = count.toLocaleString(language) + more;
        const note = name === 'notArrived' && counts.declined > 0 ? t('declinedCount', { count: counts.declined }) : '';
        return (
          <View
            key={name}
            accessible
            role="group"
            aria-label={`${label}: ${figure}${note && `, ${note}`}`}
            style={styles.counter}
          >
            <Text variant="title" tone={name === 'present' || name === 'confirmed' ? 'good' : 'ink'}>
              {figure}
              {note && <Text variant="small" tone="faded" maxFontSizeMultiplier={1.2}>{`  ${note}`}</Text>}
            </Text>
            <Text variant="label" tone="faded" maxFontSizeMultiplier={1.2}>
              {label}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  counters: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.sm,
    paddingHorizontal: space.lg,
    paddingBottom: space.sm,
  },
  counter: { flexShrink: 1 },
});
