import { StackRouter, withLayoutContext } from 'expo-router';
import { useNavigationBuilder } from 'expo-router/react-navigation';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { View } from '../kit';

function Navigator(options: Parameters<typeof useNavigationBuilder>[1]): ReactElement {
  const { state, descriptors, NavigationContent } = useNavigationBuilder(StackRouter, options);
  return (
    <NavigationContent>
      {state.routes.map(({ key }, index) => (
        <View key={key} style={index === state.index ? styles.shown : styles.covered}>
          {descriptors[key]?.render()}
        </View>
      ))}
    </NavigationContent>
  );
}

/** In a browser the router's own stack animates nothing, yet measures the page and prepares a header for each screen. */
export const BareStack = withLayoutContext(Navigator);

const styles = StyleSheet.create({ shown: { flex: 1 }, covered: { display: 'none' } });
