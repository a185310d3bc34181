import { useClient, useTexts } from '@guestlist/client/react';
import { phoneDoor } from '@guestlist/messages/phone-door';
import { phoneManage } from '@guestlist/messages/phone-manage';
import { reportScreens } from '@guestlist/messages/report-screens';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { useEventPath } from '../event/use-open-event';
import { Item, Screen, View } from '../kit';

export function ManageScreen(): ReactElement {
  const t = useTexts(phoneManage);
  const door = useTexts(phoneDoor);
  const report = useTexts(reportScreens);
  const path = useEventPath();
  const { serverUrl } = useClient();
  const open = (route: string) => (): void => router.push(`${path}/${route}`);
  return (
    <Screen aboveTabs title={door('manage')}>
      <View>
        <Item title={t('share')} detail={t('shareDetail')} onPress={open('share')} />
        <Item title={t('fields')} detail={t('fieldsDetail')} onPress={open('fields')} />
        <Item title={t('staff')} detail={t('staffDetail')} onPress={open('staff')} />
        <Item title={report('title')} detail={report('summary')} onPress={open('report')} />
        <Item
          title={t('manager')}
          detail={t('managerDetail')}
          onPress={() => void Linking.openURL(`${serverUrl}/manager${path}/guests`)}
        />
      </View>
    </Screen>
  );
}
