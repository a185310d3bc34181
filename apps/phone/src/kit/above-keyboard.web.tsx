import { useEffect, type ReactElement } from 'react';
import type { ViewProps } from './element-props';
import { View } from './elements';
import { useVisualViewport } from './visual-viewport';

export function AboveKeyboard({ style, ...props }: ViewProps): ReactElement {
  const covered = useVisualViewport(({ keyboard, slidUp }) => Math.max(keyboard - slidUp, 0));
  useEffect(() => {
    // The footer has just risen, perhaps over that field.
    if (covered > 0) document.activeElement?.scrollIntoView({ block: 'nearest' });
  }, [covered]);
  return <View {...props} style={[style, covered > 0 && { paddingBottom: covered }]} />;
}
