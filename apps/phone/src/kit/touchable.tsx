import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { PressableProps } from './element-props';
import { Pressable } from './elements';
import { touchTarget, useColours } from './theme';

/** Anything that can be tapped: big enough for a thumb, and it shows the press. */
export function Touchable({ style, ...props }: Omit<PressableProps, 'pressedColour'>): ReactElement {
  return (
    <Pressable
      role="button"
      pressedColour={useColours().wash}
      style={[styles.target, style, props.disabled && styles.disabled]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: touchTarget, minWidth: touchTarget, justifyContent: 'center' },
  disabled: { opacity: 0.5 },
});
