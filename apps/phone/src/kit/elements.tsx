import type { ReactElement } from 'react';
import { Pressable as NativePressable, Text, View as NativeView } from 'react-native';
import type { PlainTextProps, PressableProps, ViewProps } from './element-props';

export function View(props: ViewProps): ReactElement {
  return <NativeView {...props} />;
}

export function PlainText(props: PlainTextProps): ReactElement {
  return <Text {...props} />;
}

export function Pressable({ pressedColour, style, ...props }: PressableProps): ReactElement {
  return (
    <NativePressable
      style={({ pressed }) => [pressed && { backgroundColor: pressedColour, opacity: 0.8 }, style]}
      {...props}
    />
  );
}
