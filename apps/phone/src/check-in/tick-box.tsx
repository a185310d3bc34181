import type { Status } from '@guestlist/domain';
import { memo, type ReactElement } from 'react';
import { cornerRadius, Icon, themedStyles, View } from '../kit';

export const BOX = 32;

/** A person's status as a mark, and the sign that a tap here checks them in. */
export const TickBox = memo(function TickBox({ status }: { status: Status }): ReactElement {
  const styles = useStyles();
  const isIn = status === 'present';
  return (
    <View style={[styles.box, isIn && styles.ticked]}>
      {status !== 'not_arrived' && <Icon name={status} tone={isIn ? 'paper' : 'faded'} />}
    </View>
  );
});

const useStyles = themedStyles((colours) => ({
  box: {
    width: BOX,
    height: BOX,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colours.edge,
    borderRadius: cornerRadius,
  },
  ticked: { backgroundColor: colours.good, borderColor: colours.good },
}));
