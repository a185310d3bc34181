import { useTexts } from '@guestlist/client/react';
import { phoneCommon } from '@guestlist/messages/phone-common';
import { useGlobalSearchParams, usePathname, type ErrorBoundaryProps } from 'expo-router';
import { Component, type ReactElement, type ReactNode } from 'react';
import { Button, Empty, goBack, Screen } from '../kit';

/** Stands in for a screen that threw. The other screens, and the sending of saved work, go on. */
export function ScreenFailed({ retry }: ErrorBoundaryProps): ReactElement {
  const t = useTexts(phoneCommon);
  const { eventId } = useGlobalSearchParams<{ eventId?: string }>();
  const list = `/events/${eventId}`;
  const above = usePathname().startsWith(`${list}/`) ? list : '/events';
  return (
    <Screen>
      <Empty title={t('screenFailed')} detail={t('screenFailedDetail')}>
        <Button kind="main" label={t('retry')} onPress={retry} />
        <Button label={t('back')} onPress={() => goBack(above)} />
      </Empty>
    </Screen>
  );
}

/** For a screen outside the router, which does this for its own. */
export class FailureBoundary extends Component<{ children: ReactNode }, { error?: Error }> {
  override state: { error?: Error } = {};

  static getDerivedStateFromError(error: Error): { error: Error } {
    return { error };
  }

  override render(): ReactNode {
    const { error } = this.state;
    if (!error) return this.props.children;
    return <ScreenFailed error={error} retry={async () => this.setState({ error: undefined })} />;
  }
}
