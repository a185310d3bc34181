import { useTexts } from '@guestlist/client/react';
import { phoneDoor } from '@guestlist/messages/phone-door';
import { Slot } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import type { ComponentProps, ReactElement } from 'react';
import { useIsCrowded } from '../guest-list/use-is-crowded';
import { column, Icon, space, Text, themedStyles, Touchable, View, type IconName } from '../kit';
import { useIsProducer } from './use-open-event';

type TabBarProps = Parameters<NonNullable<ComponentProps<typeof Tabs>['tabBar']>>[0];

/** The producer's tabs, in order. Each `route` is a file in app/events/[eventId]/(tabs). */
const TABS: { route: string; label: 'guests' | 'live' | 'manage'; icon: IconName }[] = [
  { route: 'index', label: 'guests', icon: 'list' },
  { route: 'live', label: 'live', icon: 'live' },
  { route: 'manage', label: 'manage', icon: 'manage' },
];

export function EventTabs(): ReactElement {
  if (!useIsProducer()) return <Slot />;
  return <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />} />;
}

function TabBar({ state, navigation, insets }: TabBarProps): ReactElement | null {
  const t = useTexts(phoneDoor);
  const styles = useStyles();
  const { name, params } = state.routes[state.index] ?? {};
  if (useIsCrowded() && name === 'index') return null;
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {TABS.map(({ route, label, icon }) => {
          const tone = route === name ? 'accent' : 'faded';
          return (
            <Touchable
              key={route}
              role="tab"
              aria-selected={route === name}
              onPress={() => navigation.navigate(route, params)}
              style={[styles.tab, route === name && styles.current]}
            >
              <Icon name={icon} tone={tone} size={20} />
              <Text variant="label" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.3}>
                {t(label)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  bar: { backgroundColor: colours.paper, borderTopWidth: 1, borderColor: colours.rule },
  tabs: { ...column, flexDirection: 'row' },
  tab: { flex: 1, alignItems: 'center', paddingVertical: space.xs, borderTopWidth: 2, borderColor: 'transparent' },
  current: { borderColor: colours.accent },
}));
