import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { themedStyles, touchTarget } from './theme';

interface Props extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** Anything that can be tapped: big enough for a thumb, and it shows the press. */
export function Touchable({ style, ...props }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [styles.target, pressed && styles.pressed, style, props.disabled && styles.disabled]}
      {...props}
    />
  );
}

const useStyles = themedStyles((colours) => ({
  target: { minHeight: touchTarget, minWidth: touchTarget, justifyContent: 'center' },
  pressed: { backgroundColor: colours.wash, opacity: 0.8 },
  disabled: { opacity: 0.5 },
}));
