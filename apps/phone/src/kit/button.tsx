import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { cornerRadius, space, themedStyles, touchTarget, useColours } from './theme';
import { Touchable } from './touchable';

const TONES = { main: 'onAccent', outline: 'ink', plain: 'accent', danger: 'danger' } as const;

interface Props {
  label: string;
  onPress: () => unknown;
  /** A screen has one `main`. */
  kind?: keyof typeof TONES;
  icon?: IconName;
  busy?: boolean;
}

export function Button({ label, onPress, kind = 'outline', icon, busy }: Props): ReactElement {
  const styles = useStyles();
  const tone = TONES[kind];
  const colour = useColours()[tone];
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={busy}
      onPress={() => void onPress()}
      style={[styles.button, styles[kind]]}
    >
      {busy ? <ActivityIndicator aria-hidden color={colour} /> : icon && <Icon name={icon} tone={tone} size={20} />}
      <Text strong centred tone={tone} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

export function IconButton({
  label,
  onPress,
  icon,
}: Pick<Props, 'label' | 'onPress'> & { icon: IconName }): ReactElement {
  return (
    <Touchable aria-label={label} onPress={() => void onPress()} style={useStyles().icon}>
      <Icon name={icon} />
    </Touchable>
  );
}

const useStyles = themedStyles((colours) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: cornerRadius,
  },
  main: { backgroundColor: colours.accent, minHeight: touchTarget + space.sm },
  outline: { borderWidth: 1, borderColor: colours.edge },
  plain: { paddingHorizontal: space.sm },
  danger: { borderWidth: 1, borderColor: colours.danger },
  label: { flexShrink: 1 },
  icon: { alignItems: 'center' },
}));
