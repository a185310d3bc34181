import type { ReactElement } from 'react';
import { View } from './elements';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { cornerRadius, space, themedStyles } from './theme';
import { Touchable } from './touchable';

interface Props {
  label: string;
  selected: boolean;
  onPress: () => void;
  role?: 'button' | 'radio' | 'checkbox';
  icon?: IconName;
  /** Without an outline, for a long run such as the alphabet. */
  bare?: boolean;
}

export function Chip({ label, selected, onPress, role = 'checkbox', icon, bare }: Props): ReactElement {
  const styles = useStyles();
  const tone = selected ? 'paper' : 'ink';
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : selected}
      onPress={onPress}
      style={[styles.chip, !bare && styles.outlined, selected && styles.inked]}
    >
      <Text variant={bare ? 'name' : 'body'} tone={tone} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
      {icon && <Icon name={icon} tone={tone} size={16} />}
    </Touchable>
  );
}

interface ChoiceProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function Choice<Value>({ label, options, value, onChange }: ChoiceProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.choice}>
      <Text variant="label" tone="faded">
        {label}
      </Text>
      <View style={styles.options}>
        {options.map((option) => (
          <Chip
            key={String(option.value)}
            role="radio"
            label={option.label}
            selected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    borderRadius: cornerRadius,
    maxWidth: '100%',
  },
  outlined: { borderWidth: 1, borderColor: colours.edge },
  inked: { backgroundColor: colours.ink, borderColor: colours.ink },
  label: { flexShrink: 1 },
  choice: { gap: space.xs },
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
}));
