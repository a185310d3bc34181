import { useEndpoint, useEndpointAction, useTexts } from '@guestlist/client/react';
import { endSession, listSessions } from '@guestlist/domain';
import { safetyTexts } from '@guestlist/messages/account-safety';
import { useState, type ReactElement } from 'react';
import { Confirm } from '../kit/confirm';
import { Awaiting, Help, Line, LineButton, Lines } from '../kit/lines';
import { useMoment } from '../kit/use-moment';

export function SessionList(): ReactElement {
  const t = useTexts(safetyTexts);
  const moment = useMoment();
  const query = useEndpoint(listSessions, {});
  const end = useEndpointAction(endSession);
  const [ending, setEnding] = useState<{ sessionId: string; summary: string }>();
  if (!query.data) return <Awaiting query={query} />;
  return (
    <>
      <Lines>
        {query.data.sessions.map(({ id, device, address, current, lapsed, renewedAt }) => {
          const name = device ?? t('unknownDevice');
          const when = current ? t('sessions.current') : t('sessions.used', { when: moment(renewedAt) });
          const summary = `${name} · ${when}`;
          return (
            <Line key={id} name={name} details={[when, lapsed && t('sessions.lapsed'), address ?? undefined]}>
              {!current && (
                <LineButton
                  label={`${t('sessions.end')}: ${summary}`}
                  onClick={() => setEnding({ sessionId: id, summary })}
                >
                  {t('sessions.end')}
                </LineButton>
              )}
            </Line>
          );
        })}
      </Lines>
      {ending && (
        <Confirm
          title={t('sessions.end')}
          action={t('sessions.end')}
          onConfirm={() => end.mutateAsync({ params: ending })}
          onClose={() => setEnding(undefined)}
        >
          {ending.summary}
          <Help>{t('sessions.endQuestion')}</Help>
        </Confirm>
      )}
    </>
  );
}
