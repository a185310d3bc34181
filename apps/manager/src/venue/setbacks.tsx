import { noticeText, refusalNotice, remarkNotice } from '@guestlist/client';
import { useEndpointAction, useEvent, useEventState, useLanguage, useTexts } from '@guestlist/client/react';
import { dismissSetback, type Setback } from '@guestlist/domain';
import { venueTexts } from '@guestlist/messages/venue';
import type { ReactElement } from 'react';
import { Line, LineButton, Lines } from '../kit/lines';
import { Section } from '../kit/page';
import { Problem } from '../kit/states';
import { useContactTime } from './use-venue';

export function Setbacks({ setbacks }: { setbacks: Setback[] }): ReactElement {
  const t = useTexts(venueTexts);
  const language = useLanguage();
  const time = useContactTime();
  const { eventId } = useEvent();
  const list = useEventState((state) => state.list);
  const dismiss = useEndpointAction(dismissSetback);

  function lines({ by, operation, outcome }: Setback): ReactElement[] {
    const { deviceOpId, at } = operation;
    const notices =
      outcome.status === 'refused'
        ? [refusalNotice(list, operation, outcome.refusal)]
        : (outcome.remarks ?? [])
            .filter(({ code }) => code === 'superseded')
            .map((remark) => remarkNotice(list, deviceOpId, remark));
    return notices.map(({ personName = '', ...notice }) => {
      const why = noticeText(notice, list?.setup, language);
      return (
        <Line
          key={`${notice.id} ${notice.personId}`}
          name={personName}
          details={[t('setbacks.by', { by, time: time(at) }), why]}
        >
          <LineButton
            label={t('setbacks.dismissOne', { what: personName || why })}
            onClick={() => dismiss.mutate({ params: { eventId, deviceOpId } })}
          >
            {t('setbacks.dismiss')}
          </LineButton>
        </Line>
      );
    });
  }
  return (
    <Section title={t('setbacks.title')}>
      <Lines>{setbacks.flatMap(lines)}</Lines>
      <Problem message={dismiss.error?.message} />
    </Section>
  );
}
