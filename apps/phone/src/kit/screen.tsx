import { useTexts } from '@guestlist/client/react';
import { phoneCommon } from '@guestlist/messages/phone-common';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AboveKeyboard } from './above-keyboard';
import { IconButton } from './button';
import { View } from './elements';
import { DoubleRule } from './layout';
import { Text } from './text';
import { column, space, themedStyles, touchTarget } from './theme';

/** A reloaded page has nothing behind it, and goes to `fallback`. */
export function goBack(fallback: string): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallback);
}

interface Props {
  title?: string;
  onBack?: () => void;
  actions?: ReactNode;
  /** Between the title and the double rule. */
  masthead?: ReactNode;
  /** Stays under the thumb, above the keyboard. */
  footer?: ReactNode;
  /** The children do their own scrolling. */
  fixed?: boolean;
  /** A tab bar lies below, and keeps clear of the home bar itself. */
  aboveTabs?: boolean;
  children?: ReactNode;
}

export function Screen({ title, onBack, actions, masthead, footer, fixed, aboveTabs, children }: Props): ReactElement {
  const t = useTexts(phoneCommon);
  const styles = useStyles();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const clear = { paddingTop: top, paddingBottom: aboveTabs ? 0 : bottom, paddingLeft: left, paddingRight: right };
  return (
    <View role="main" style={[styles.screen, clear]}>
      <AboveKeyboard style={styles.column}>
        {title !== undefined && (
          <>
            <View style={[styles.header, !onBack && styles.indented]}>
              {onBack && <IconButton icon="back" label={t('back')} onPress={onBack} />}
              <Text
                role="heading"
                aria-level={1}
                variant={onBack ? 'name' : 'title'}
                numberOfLines={1}
                style={styles.fill}
              >
                {title}
              </Text>
              {actions}
            </View>
            {masthead}
            <DoubleRule />
          </>
        )}
        {fixed ? (
          children
        ) : (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        )}
        {footer && <View style={styles.footer}>{footer}</View>}
      </AboveKeyboard>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  screen: { flex: 1, backgroundColor: colours.paper },
  column: { ...column, flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: touchTarget + space.xs,
    paddingHorizontal: space.xs,
  },
  indented: { paddingLeft: space.lg },
  fill: { flex: 1 },
  content: { padding: space.lg, gap: space.lg },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderTopWidth: 1,
    borderColor: colours.rule,
  },
}));
