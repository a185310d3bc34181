import { useTexts } from '@guestlist/client/react';
import { phoneCommon } from '@guestlist/messages/phone-common';
import { useRef, useState, type ReactElement, type TouchEvent } from 'react';
import { ActivityIndicator, type RefreshControlProps } from 'react-native';
import { space, useColours } from './theme';

const PULL_DISTANCE = 80;
const FILL = { display: 'flex', flexDirection: 'column', flex: 1, minHeight: 0, position: 'relative' } as const;

/** React Native Web's own does nothing. Its child is the element that scrolls. */
export function RefreshControl({ refreshing, onRefresh, children }: RefreshControlProps): ReactElement {
  const t = useTexts(phoneCommon);
  const { accent } = useColours();
  const startedAt = useRef(Infinity);
  const [isPulled, setPulled] = useState(false);

  function start({ currentTarget, touches }: TouchEvent): void {
    const isAtTop = (currentTarget.firstElementChild?.scrollTop ?? 0) <= 0;
    startedAt.current = (isAtTop ? touches[0]?.clientY : undefined) ?? Infinity;
  }

  function isFarEnough({ changedTouches }: TouchEvent): boolean {
    return (changedTouches[0]?.clientY ?? 0) - startedAt.current > PULL_DISTANCE;
  }

  function end(event: TouchEvent): void {
    // Not `isPulled`: a quick pull ends before React has drawn its last move.
    if (isFarEnough(event)) onRefresh?.();
    setPulled(false);
  }

  return (
    <div
      style={FILL}
      onTouchStart={start}
      onTouchMove={(event) => setPulled(isFarEnough(event))}
      onTouchEnd={end}
      onTouchCancel={() => setPulled(false)}
    >
      {children}
      {(refreshing || isPulled) && (
        <ActivityIndicator
          aria-label={t('loading')}
          color={accent}
          style={{ position: 'absolute', top: space.lg, alignSelf: 'center' }}
        />
      )}
    </div>
  );
}
