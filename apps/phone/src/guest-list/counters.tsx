import { useEventState, useLanguage, useTexts } from '@guestlist/client/react';
import { phoneDoor } from '@guestlist/messages/phone-door';
import { vocabulary } from '@guestlist/messages/vocabulary';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { space, Text, View } from '../kit';

export function Counters(): ReactElement {
  const words = useTexts(vocabulary);
  const t = useTexts(phoneDoor);
  const language = useLanguage();
  const counts = useEventState((state) => state.counts);
  // Part of a list gives only a floor.
  const more = useEventState((state) => (state.complete ? '' : '+'));
  const shown = (['present', 'walkIns', 'left', 'notArrived'] as const).filter(
    (key) => key !== 'left' || counts.left > 0,
  );
  return (
    <View style={styles.counters}>
      {shown.map((key) => {
        const label = words(`counts.${key}`);
        const figure = counts[key].toLocaleString(language) + more;
        const note = key === 'notArrived' && counts.declined > 0 ? t('declinedCount', { count: counts.declined }) : '';
        return (
          <View
            key={key}
            accessible
            role="group"
            aria-label={`${label}: ${figure}${note && `, ${note}`}`}
            style={styles.counter}
          >
            <Text variant="title" tone={key === 'present' ? 'good' : 'ink'}>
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
