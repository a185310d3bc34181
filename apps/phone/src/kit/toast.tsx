import type { Feedback } from '@guestlist/client/react';
import type { ReactElement, ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { Button } from './button';
import { View } from './elements';
import { Icon } from './icon';
import { Text } from './text';
import { column, cornerRadius, space, themedStyles, touchTarget } from './theme';
import { useKeyboardHeight } from './use-keyboard-height';

interface Message {
  text: string;
  failed?: boolean;
  action?: { label: string; run: () => unknown };
}

const SHOWN_MS = 5000;
/** Clears a footer, or a tab bar. */
const BAR = touchTarget * 1.5;

export function toast(message: Message): void {
  Toast.show({ type: 'note', props: message, visibilityTime: SHOWN_MS });
  AccessibilityInfo.announceForAccessibility(message.text);
}

export const feedback: Feedback = {
  done: (text, action) => toast({ text, action }),
  failed: (text) => toast({ text, failed: true }),
};

export function hideToast(): void {
  Toast.hide();
}

function Note({ text, failed, action }: Message): ReactElement {
  const styles = useStyles();
  function act(): void {
    hideToast();
    action?.run();
  }
  return (
    <View style={styles.margins}>
      <View role={failed ? 'alert' : 'status'} style={styles.note}>
        <Icon name={failed ? 'warning' : 'present'} tone={failed ? 'danger' : 'good'} />
        <Text style={styles.text}>{text}</Text>
        {action && <Button kind="plain" label={action.label} onPress={act} />}
      </View>
    </View>
  );
}

const config: ToastConfig = {
  note: ({ props, isVisible }): ReactNode => isVisible && <Note {...(props as Message)} />,
};

export function Toasts(): ReactElement {
  // The library avoids the keyboard only on iOS, and there covers the footer's button.
  const raisedBy = BAR + Math.max(BAR, useKeyboardHeight());
  return <Toast config={config} position="bottom" bottomOffset={useSafeAreaInsets().bottom + raisedBy} />;
}

const useStyles = themedStyles((colours) => ({
  margins: { ...column, paddingHorizontal: space.lg },
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    backgroundColor: colours.sheet,
    borderWidth: 2,
    borderColor: colours.ink,
    borderRadius: cornerRadius,
  },
  text: { flex: 1, paddingVertical: space.md },
}));
