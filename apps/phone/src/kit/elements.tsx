import { noteTap, repeatsTap } from '@guestlist/client/react';
import type { ReactElement } from 'react';
import { Pressable as NativePressable, Text, View as NativeView, type GestureResponderEvent } from 'react-native';
import type { PlainTextProps, PressableProps, ViewProps } from './element-props';

export function View(props: ViewProps): ReactElement {
  return <NativeView {...props} />;
}

export function PlainText(props: PlainTextProps): ReactElement {
  return <Text {...props} />;
}

export function Pressable({ pressedColour, style, onPress, ...props }: PressableProps): ReactElement {
  function press({ nativeEvent }: GestureResponderEvent): void {
    if (repeatsTap(nativeEvent, nativeEvent.timestamp)) return;
    noteTap(nativeEvent, nativeEvent.timestamp);
    onPress?.();
  }
  return (
    <NativePressable
      style={({ pressed }) => [pressed && { backgroundColor: pressedColour, opacity: 0.8 }, style]}
      onPress={press}
      {...props}
    />
  );
}
