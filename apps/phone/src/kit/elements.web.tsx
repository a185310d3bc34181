/**
 * React Native Web gives each element a dozen hooks and a paint layer, for gestures and measuring that these never
 * need. A keystroke redraws a hundred of them, so here they are bare DOM elements, styled by the same style sheets.
 */
import { noteTap, repeatsTap } from '@guestlist/client/react';
import type { CSSProperties, MouseEvent, ReactElement, TouchEvent } from 'react';
import { StyleSheet, type StyleProp } from 'react-native';
import type { PlainTextProps, PressableProps, ViewProps } from './element-props';
import './elements.css';

/** In React Native Web, `StyleSheet` is also the function that turns styles into classes. */
const resolve = StyleSheet as unknown as (style: StyleProp<object>) => [classes: string, inline: CSSProperties | null];

function dress(base: string, style: StyleProp<object>): { className: string; style: CSSProperties | undefined } {
  const [classes, inline] = resolve([style]);
  return { className: `${base} ${classes}`, style: inline ?? undefined };
}

export function View({ style, testID, accessible: _forPhones, ...props }: ViewProps): ReactElement {
  return <div {...props} {...dress('view', style)} data-testid={testID} />;
}

export function PlainText({
  style,
  testID,
  numberOfLines,
  selectable,
  maxFontSizeMultiplier: _forPhones,
  ...props
}: PlainTextProps): ReactElement {
  const Tag = props['aria-level'] ? (`h${props['aria-level']}` as const) : 'span';
  const base = selectable ? 'text selectable' : 'text';
  return <Tag {...props} {...dress(base, style)} data-lines={numberOfLines} data-testid={testID} />;
}

/** A touch whose end is cancelled makes no click. */
function dropSecondTap(event: TouchEvent): void {
  const touch = event.changedTouches[0];
  if (touch && event.cancelable && repeatsTap(touch, event.timeStamp)) event.preventDefault();
}

function click(event: MouseEvent, onPress: () => void): void {
  // Only a mouse's count is trusted: a browser may count taps on neighbouring rows together.
  if (event.detail > 1 && (event.nativeEvent as PointerEvent).pointerType === 'mouse') return;
  noteTap(event, event.timeStamp);
  onPress();
}

export function Pressable({ style, testID, onPress, pressedColour, ...props }: PressableProps): ReactElement {
  const { className, style: inline } = dress('view pressable', style);
  return (
    <button
      {...props}
      type="button"
      className={className}
      style={{ ...inline, '--pressed': pressedColour } as CSSProperties}
      data-testid={testID}
      onTouchEnd={dropSecondTap}
      onClick={onPress && ((event) => click(event, onPress))}
    />
  );
}
