import { useTexts } from '@guestlist/client/react';
import { phoneCommon } from '@guestlist/messages/phone-common';
import { useContext, type ReactElement, type Ref } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { TextInput, type TextInputProps } from 'react-native';
import { View } from './elements';
import { Text } from './text';
import { cornerRadius, space, themedStyles, touchTarget, typeScale, useColours } from './theme';
import { TypingContext } from './typing';

export function Input({ style, ...props }: TextInputProps & { ref?: Ref<TextInput> }): ReactElement {
  const { faded, accent } = useColours();
  const styles = useStyles();
  return (
    <TextInput
      placeholderTextColor={faded}
      selectionColor={accent}
      autoCorrect={false}
      autoComplete="off"
      onChange={useContext(TypingContext)}
      style={[styles.input, props.multiline && styles.lines, style]}
      {...props}
    />
  );
}

interface Props<Values extends FieldValues> extends TextInputProps {
  control: Control<Values, unknown, FieldValues>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
  /** What to say when the text is there but not acceptable. */
  invalid?: string;
}

/** A labelled input of a form, with its error beneath it. */
export function Field<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  invalid,
  ...props
}: Props<Values>): ReactElement {
  const t = useTexts(phoneCommon);
  const styles = useStyles();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const known: Record<string, string> = { non_empty: t('required'), max_length: t('tooLong') };
  const problem = error && (known[error.type] ?? invalid ?? t('invalid'));
  return (
    <View style={styles.field}>
      <Text variant="label" tone="faded" aria-hidden>
        {label}
      </Text>
      <Input
        ref={ref}
        aria-label={label}
        aria-invalid={error !== undefined}
        value={value ?? ''}
        onChangeText={onChange}
        onBlur={onBlur}
        style={error && styles.wrong}
        {...props}
      />
      {problem ? (
        <Text role="alert" variant="small" tone="danger">
          {problem}
        </Text>
      ) : (
        hint && (
          <Text variant="small" tone="faded">
            {hint}
          </Text>
        )
      )}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  field: { gap: space.xs },
  input: {
    minHeight: touchTarget,
    minWidth: 0,
    paddingHorizontal: space.md,
    fontSize: typeScale.body.size,
    color: colours.ink,
    backgroundColor: colours.sheet,
    borderWidth: 1,
    borderColor: colours.edge,
    borderRadius: cornerRadius,
    outlineColor: colours.accent,
  },
  lines: { minHeight: touchTarget * 2, paddingVertical: space.md, textAlignVertical: 'top' },
  wrong: { borderColor: colours.danger },
}));
