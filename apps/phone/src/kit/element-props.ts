import type { ReactNode } from 'react';
import type { AccessibilityProps, StyleProp, TextProps, TextStyle, ViewStyle } from 'react-native';

type Aria = 'aria-busy' | 'aria-checked' | 'aria-hidden' | 'aria-label' | 'aria-selected';

/** The part of React Native's props that the kit's elements honour on phones and in browsers alike. */
interface ElementProps<Style> extends Pick<AccessibilityProps, Aria> {
  role?:
    | 'alert'
    | 'button'
    | 'checkbox'
    | 'group'
    | 'heading'
    | 'img'
    | 'main'
    | 'radio'
    | 'radiogroup'
    | 'status'
    | 'tab'
    | 'tablist';
  style?: StyleProp<Style>;
  testID?: string;
  children?: ReactNode;
}

/** To hold something placed absolutely, or to lie above it, a view needs `position: 'relative'`. */
export interface ViewProps extends ElementProps<ViewStyle>, Pick<AccessibilityProps, 'accessible'> {}

export interface PlainTextProps
  extends ElementProps<TextStyle>, Pick<TextProps, 'maxFontSizeMultiplier' | 'selectable'> {
  numberOfLines?: 1 | 2 | 3;
  'aria-level'?: 1 | 2;
}

export interface PressableProps extends ElementProps<ViewStyle> {
  onPress?: () => void;
  disabled?: boolean;
  tabIndex?: -1;
  /** Shows behind it while it is pressed, unless it has a ground of its own. */
  pressedColour: string;
}
