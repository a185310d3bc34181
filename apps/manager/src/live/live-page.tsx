import {
  useEventState,
  useFromList,
  useLiveNotices,
  useTexts,
  useWording,
  type LiveNotice,
} from '@guestlist/client/react';
import { figuresOf } from '@guestlist/domain';
import { curveSection, entranceSections, headsText } from '@guestlist/messages/documents';
import { liveTexts } from '@guestlist/messages/live';
import { Button, CloseButton } from '@mantine/core';
import { useFullscreenElement } from '@mantine/hooks';
import { Maximize, Minimize } from 'lucide-react';
import { useState, type ReactElement } from 'react';
import { PageHeader, Section } from '../kit/page';
import { Banner } from '../kit/states';
import { BigFigures } from '../report/big-figures';
import { CurveChart } from '../report/curve-chart';
import { SectionTable } from '../report/section-table';
import { SyncStatus } from '../shell/sync-status';
import { ArrivalsByTable, LatestArrivals, StillMissing } from './arrivals';
import { DoorDevices } from './door-devices';
import styles from './live.module.css';
import { RoomFilling } from './room-filling';

const NOTICES_SHOWN = 3;

/** In the page and not in a toast, which full screen would hide. */
function Notices(): ReactElement[] {
  const t = useTexts(liveTexts);
  const [notices, setNotices] = useState<(LiveNotice & { key: number })[]>([]);
  useLiveNotices((notice) =>
    setNotices((shown) => [{ ...notice, key: (shown[0]?.key ?? 0) + 1 }, ...shown].slice(0, NOTICES_SHOWN)),
  );
  return notices.map((notice) => (
    <Banner key={notice.key} tone={notice.isTrouble ? 'danger' : 'caution'}>
      <span>{notice.text}</span>
      <CloseButton aria-label={t('dismiss')} onClick={() => setNotices(notices.filter((each) => each !== notice))} />
    </Banner>
  ));
}

export function LivePage(): ReactElement {
  const t = useTexts(liveTexts);
  const say = useWording();
  const figures = useFromList(figuresOf);
  const { ref, toggle, fullscreen } = useFullscreenElement<HTMLDivElement>();
  const hasPlan = useEventState((state) => state.setup?.plan !== undefined);
  const { counts, heads } = figures;
  const counters = (['present', 'left', 'notArrived', 'walkIns'] as const).map((key) => {
    const label = say.term(`counts.${key}`);
    const count = key === 'notArrived' ? counts.declined : 0;
    return {
      label: count > 0 ? t('ofWhomDeclined', { label, count }) : label,
      value: counts[key].toLocaleString(say.language),
    };
  });
  return (
    <div ref={ref} className={styles.board}>
      <PageHeader title={fullscreen ? say.setup.name : t('title')}>
        {fullscreen && <SyncStatus />}
        {document.fullscreenEnabled && (
          <Button
            leftSection={fullscreen ? <Minimize size={16} /> : <Maximize size={16} />}
            onClick={() => void toggle()}
          >
            {t(fullscreen ? 'leaveFullScreen' : 'fullScreen')}
          </Button>
        )}
      </PageHeader>
      <BigFigures figures={[...counters, { label: t('heads'), value: headsText(heads, say.language) }]} />
      {heads.runOut && <Banner tone="danger">{t('runOut', { contracted: heads.contracted })}</Banner>}
      <Notices />
      <div className={styles.columns}>
        <div>
          {hasPlan && <RoomFilling />}
          <CurveChart section={curveSection(figures, say)} />
          {entranceSections(figures, say).map((section) => (
            <Section key={section.key} title={section.title}>
              <SectionTable section={section} />
            </Section>
          ))}
          <DoorDevices />
          <ArrivalsByTable />
        </div>
        <div>
          <LatestArrivals lines={figures.latest} />
          <StillMissing count={figures.noShows} />
        </div>
      </div>
    </div>
  );
}
