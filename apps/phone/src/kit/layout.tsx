import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { View } from './elements';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { space, themedStyles, useColours } from './theme';
import { Touchable } from './touchable';

export function Row({ top, children }: { top?: boolean; children: ReactNode }): ReactElement {
  return <View style={[useStyles().row, top && { alignItems: 'flex-start' }]}>{children}</View>;
}

/** Takes what room is left in a `Row`. */
export function Fill({ children, share = 1 }: { children?: ReactNode; share?: number }): ReactElement {
  return <View style={{ flex: share, minWidth: 0 }}>{children}</View>;
}

export function DoubleRule(): ReactElement {
  return <View style={useStyles().doubleRule} />;
}

export function Ornament(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.ornament}>
      <View style={styles.wing} />
      <View style={styles.diamond} />
      <View style={styles.wing} />
    </View>
  );
}

export function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <View style={useStyles().section}>
      <Text role="heading" aria-level={2} variant="name">
        {title}
      </Text>
      {children}
    </View>
  );
}

interface ItemProps {
  title: string;
  detail?: string;
  /** With it the whole line is a button; without, `children` are its controls. */
  onPress?: () => void;
  children?: ReactNode;
}

/** A ruled line of a menu or a short list. */
export function Item({ title, detail, onPress, children }: ItemProps): ReactElement {
  const styles = useStyles();
  const Line = onPress ? Touchable : View;
  return (
    <Line onPress={onPress} style={[styles.row, styles.item]}>
      <Fill>
        <Text variant="name">{title}</Text>
        {detail ? (
          <Text variant="small" tone="faded">
            {detail}
          </Text>
        ) : null}
      </Fill>
      {children}
      {onPress && <Icon name="forward" tone="faded" />}
    </Line>
  );
}

interface EmptyProps {
  title: string;
  detail?: string;
  loading?: boolean;
  children?: ReactNode;
}

/** An empty, loading or failed state. Its children are what to do next. */
export function Empty({ title, detail, loading, children }: EmptyProps): ReactElement {
  const { accent } = useColours();
  return (
    <View style={useStyles().empty}>
      {loading ? <ActivityIndicator aria-label={title} color={accent} /> : <Ornament />}
      <Text variant="title" centred>
        {title}
      </Text>
      {detail ? (
        <Text tone="faded" centred>
          {detail}
        </Text>
      ) : null}
      {children}
    </View>
  );
}

interface BannerProps {
  text: string;
  tone?: 'caution' | 'danger' | 'good';
  icon?: IconName;
  children?: ReactNode;
}

/** A message that stays for as long as it is true. Its children are its buttons. */
export function Banner({ text, tone = 'caution', icon = 'warning', children }: BannerProps): ReactElement {
  const styles = useStyles();
  return (
    <View role={tone === 'danger' ? 'alert' : 'status'} style={[styles.row, styles.banner]}>
      <Icon name={icon} tone={tone} size={18} />
      <Text variant="small" tone={tone} style={styles.bannerText}>
        {text}
      </Text>
      {children}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  doubleRule: { height: 4, borderTopWidth: 1, borderBottomWidth: 1, borderColor: colours.edge },
  ornament: { flexDirection: 'row', alignItems: 'center', alignSelf: 'center', gap: space.md },
  wing: { width: space.xxl, height: 1, backgroundColor: colours.edge },
  diamond: { width: space.sm, height: space.sm, backgroundColor: colours.accent, transform: [{ rotate: '45deg' }] },
  section: { gap: space.md, paddingTop: space.sm },
  item: { paddingVertical: space.md, borderBottomWidth: 1, borderColor: colours.rule },
  empty: { gap: space.lg, paddingVertical: space.xxl, paddingHorizontal: space.xl },
  banner: { paddingLeft: space.lg, paddingRight: space.xs, backgroundColor: colours.wash },
  bannerText: { flex: 1, paddingVertical: space.sm },
}));
