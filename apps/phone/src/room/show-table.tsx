import { useEventState, useTexts } from '@guestlist/client/react';
import { spotOf } from '@guestlist/domain';
import { phoneDoor } from '@guestlist/messages/phone-door';
import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { Button, space, View } from '../kit';
import { useRoomMap } from './use-room-map';

/** Offers the plan, for a table that the producer has placed on it. */
export function ShowTable({ table }: { table: string | undefined }): ReactNode {
  const t = useTexts(phoneDoor);
  const map = useRoomMap();
  const plan = useEventState((state) => state.setup?.plan);
  const [isShown, setShown] = useState(false);
  if (!map || !table || !spotOf(plan, table)) return null;
  function show(): void {
    Keyboard.dismiss();
    setShown(true);
  }
  return (
    <>
      <View style={{ alignSelf: 'flex-start', marginVertical: space.xs }}>
        <Button label={t('showTable')} onPress={show} />
      </View>
      {isShown && <map.TableOnPlan table={table} onClose={() => setShown(false)} />}
    </>
  );
}
