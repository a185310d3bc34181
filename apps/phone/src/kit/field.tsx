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

interface LabelledProps extends TextInputProps {
  label: string;
  hint?: string;
  problem?: string;
  ref?: Ref<TextInput>;
}

/** An input under its label, with its problem beneath it. */
export function LabelledInput({ label, hint, problem, ...props }: LabelledProps): ReactElement {
  const styles = useStyles();
  const isWrong = problem !== undefined;
  return (
    <View style={styles.field}>
      <Text variant="label" tone="faded" aria-hidden>
        {label}
      </Text>
      <Input aria-label={label} aria-invalid={isWrong} style={isWrong && styles.wrong} {...props} />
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

interface Props<Values extends FieldValues> extends Omit<LabelledProps, 'problem' | 'ref'> {
  control: Control<Values, unknown, FieldValues>;
  name: FieldPath<Values>;
  /** What to say when the text is there but not acceptable. */
  invalid?: string;
}

/** The same, as part of a form. */
export function Field<Values extends FieldValues>({ control, name, invalid, ...props }: Props<Values>): ReactElement {
  const t = useTexts(phoneCommon);
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const known: Record<string, string> = { non_empty: t('required'), max_length: t('tooLong') };
  const problem = error && (known[error.type] ?? invalid ?? t('invalid'));
  return (
    <LabelledInput ref={ref} problem={problem} value={value ?? ''} onChangeText={onChange} onBlur={onBlur} {...props} />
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
