import { useTexts } from '@guestlist/client/react';
import { phoneCommon } from '@guestlist/messages/phone-common';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { Button, Empty, goBack, Screen } from '../kit';
import type * as Screens from './producer-screens';
import { useEventPath, useIsProducer } from './use-open-event';

/** The browser build spares receptionists these screens. A producer's device fetches them on opening an event. */
export function useProducerScreens(): UseQueryResult<typeof Screens> {
  return useQuery({
    queryKey: ['producer-screens'],
    queryFn: () => import('./producer-screens'),
    enabled: useIsProducer(),
    networkMode: 'always',
    staleTime: 'static',
    gcTime: Infinity,
  });
}

/** A screen that only producers have. The server refuses everyone else in any case. */
export function forProducers(name: keyof typeof Screens): () => ReactElement {
  return function ProducersOnly() {
    const t = useTexts(phoneCommon);
    const path = useEventPath();
    const { data, isFetching, refetch } = useProducerScreens();
    const Page = data?.[name];
    if (!useIsProducer()) return <Redirect href={path} />;
    if (Page) return <Page />;
    return (
      <Screen>
        <Empty loading={isFetching} title={t(isFetching ? 'loading' : 'notLoaded')}>
          {!isFetching && <Button kind="main" label={t('retry')} onPress={refetch} />}
          <Button label={t('back')} onPress={() => goBack(path)} />
        </Empty>
      </Screen>
    );
  };
}
