import { useEndpoint, useTexts } from '@guestlist/client/react';
import { listAllSignIns, listOwnSignIns } from '@guestlist/domain';
import { safetyTexts } from '@guestlist/messages/account-safety';
import { Button, Stack } from '@mantine/core';
import { useState, type ReactElement } from 'react';
import { Awaiting, Help, Line, Lines } from '../kit/lines';
import { Section } from '../kit/page';
import { useMoment } from '../kit/use-moment';

const AT_FIRST = 5;

export function SignInLog({ whose }: { whose: 'own' | 'all' }): ReactElement {
  const t = useTexts(safetyTexts);
  const moment = useMoment();
  const query = useEndpoint(whose === 'own' ? listOwnSignIns : listAllSignIns, {});
  const [shown, setShown] = useState(AT_FIRST);
  const { signIns = [] } = query.data ?? {};
  return (
    <Section title={t(`log.${whose}`)} hint={t(`log.${whose}Help`)}>
      <Stack align="start" maw="44rem">
        {signIns.length > 0 ? (
          <Lines>
            {signIns.slice(0, shown).map(({ id, at, login, accepted, way, device, address }) => (
              <Line
                key={id}
                name={t(accepted ? 'log.accepted' : 'log.refused')}
                details={[
                  moment(at),
                  whose === 'all' && (login ?? t('log.unknownLogin')),
                  t(`way.${way}`),
                  device ?? undefined,
                  address ?? undefined,
                ]}
              />
            ))}
          </Lines>
        ) : query.data ? (
          <Help>{t('log.none')}</Help>
        ) : (
          <Awaiting query={query} />
        )}
        {signIns.length > shown && (
          <Button variant="subtle" size="compact-sm" onClick={() => setShown(Infinity)}>
            {t('log.more')}
          </Button>
        )}
      </Stack>
    </Section>
  );
}
