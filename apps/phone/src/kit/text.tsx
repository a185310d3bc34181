import type { ReactElement } from 'react';
import { StyleSheet, type TextStyle } from 'react-native';
import { serifFont } from '../platform/shell';
import type { PlainTextProps } from './element-props';
import { PlainText } from './elements';
import { themedStyles, typeScale, type Tone } from './theme';

type Variant = keyof typeof typeScale;

const sized = (variant: Variant): TextStyle => ({
  fontSize: typeScale[variant].size,
  lineHeight: typeScale[variant].line,
});
const serif: TextStyle = { fontFamily: serifFont, fontVariant: ['lining-nums'] };

const styles = StyleSheet.create({
  label: { ...sized('label'), textTransform: 'uppercase', letterSpacing: 0.9, fontWeight: '600' },
  small: sized('small'),
  body: sized('body'),
  name: { ...sized('name'), ...serif },
  title: { ...sized('title'), ...serif },
  display: { ...sized('display'), ...serif },
  placeCard: { ...sized('placeCard'), ...serif },
  strong: { fontWeight: '600' },
  centred: { textAlign: 'center' },
});

const useTones = themedStyles((colours) => {
  const tones = Object.entries(colours).map(([tone, color]) => [tone, { color }]);
  return Object.fromEntries(tones) as Record<Tone, TextStyle>;
});

/** Type that is large already grows less with the system's text size. */
const GROWTH: Partial<Record<Variant, number>> = { title: 1.5, display: 1.3, placeCard: 1.1 };

interface Props extends PlainTextProps {
  variant?: Variant;
  tone?: Tone;
  strong?: boolean;
  centred?: boolean;
}

export function Text({ variant = 'body', tone = 'ink', strong, centred, style, ...props }: Props): ReactElement {
  const look = [styles[variant], strong && styles.strong, centred && styles.centred, useTones()[tone], style];
  return <PlainText maxFontSizeMultiplier={GROWTH[variant]} style={look} {...props} />;
}
