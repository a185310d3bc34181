import type { ReactElement } from 'react';
import { KeyboardAvoidingView } from 'react-native';
import type { ViewProps } from './element-props';

/** Keeps its children clear of the keyboard. */
export function AboveKeyboard(props: ViewProps): ReactElement {
  return <KeyboardAvoidingView behavior="padding" {...props} />;
}
