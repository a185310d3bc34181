import { useLanguage } from '@guestlist/client/react';
import { curveBars, type Section as WordedSection } from '@guestlist/messages/documents';
import { useRef, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { Section, space, Text, themedStyles, touchTarget, View } from '../kit';

const BAR_HEIGHT = 96;

/** It scrolls sideways, and keeps the latest quarter in view. */
export function Curve({ section }: { section: WordedSection }): ReactElement {
  const styles = useStyles();
  const language = useLanguage();
  const scroll = useRef<ScrollView>(null);
  const bars = curveBars(section);
  const tallest = bars.reduce((most, { arrivals }) => Math.max(most, arrivals), 1);
  return (
    <Section title={section.title}>
      <ScrollView
        ref={scroll}
        horizontal
        tabIndex={0}
        onContentSizeChange={() => scroll.current?.scrollToEnd({ animated: false })}
      >
        {bars.map(({ time, arrivals }, index) => (
          <View key={index} accessible role="img" aria-label={`${time}: ${arrivals}`} style={styles.quarter}>
            <Text variant="small" centred>
              {arrivals.toLocaleString(language)}
            </Text>
            <View style={[styles.bar, { height: (BAR_HEIGHT * arrivals) / tallest }]} />
            <Text variant="small" tone="faded" centred style={styles.time}>
              {time}
            </Text>
          </View>
        ))}
      </ScrollView>
      {section.note && (
        <Text variant="small" tone="faded">
          {section.note}
        </Text>
      )}
    </Section>
  );
}

const useStyles = themedStyles((colours) => ({
  quarter: { minWidth: touchTarget, justifyContent: 'flex-end' },
  bar: { width: space.xxl, alignSelf: 'center', backgroundColor: colours.accent },
  time: { padding: space.xs, borderTopWidth: 1, borderColor: colours.edge },
}));
