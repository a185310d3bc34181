import { useFromList, useTexts } from '@guestlist/client/react';
import {
  askedParty,
  fold,
  guestPageOf,
  invitedIn,
  type EventList,
  type Look,
  type Party,
  type Setup,
} from '@guestlist/domain';
import { lookTexts } from '@guestlist/messages/look';
import { Select } from '@mantine/core';
import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import styles from './look-editor.module.css';

const MOST_OFFERED = 30;

function withPages(list: EventList): { setup: Setup; parties: Party[] } {
  const { setup } = list;
  return { setup, parties: [...list.parties()].filter((party) => invitedIn(askedParty(setup, party)).length > 0) };
}

/** Whom the preview is made out to while the list is empty. */
function anyGuest({ language }: Setup): Party {
  const name = lookTexts[language].anyGuest;
  const blank = { id: '', entries: [], values: {}, companions: [], createdBy: '', createdAt: 0, version: 0 };
  return { ...blank, name, rsvp: 'none', band: 'adult', origin: 'list' };
}

/** The guest's page itself, in a frame, handed the look as it is typed. */
export function LivePreview({ look }: { look: Look }): ReactElement {
  const t = useTexts(lookTexts);
  const { setup, parties } = useFromList(withPages);
  const [chosenId, choose] = useState<string | null>(null);
  const [sought, setSought] = useState('');
  const frame = useRef<HTMLIFrameElement>(null);
  const party = parties.find(({ id }) => id === chosenId) ?? parties[0];

  const offered = useMemo(() => {
    const wanted = sought === party?.name ? '' : fold(sought);
    const found = wanted ? parties.filter(({ name }) => fold(name).includes(wanted)) : parties;
    const shown = new Set([...found.slice(0, MOST_OFFERED), ...(party && !wanted ? [party] : [])]);
    return [...shown].map(({ id, name }) => ({ value: id, label: name }));
  }, [parties, party, sought]);

  function handOver(): void {
    const preview = guestPageOf({ ...setup, look }, party ?? anyGuest(setup), Date.now());
    frame.current?.contentWindow?.postMessage({ preview }, location.origin);
  }
  useEffect(handOver, [setup, look, party]);

  return (
    <section className={styles.preview} aria-label={t('preview')}>
      <Select
        searchable
        allowDeselect={false}
        disabled={!party}
        label={t('viewAs')}
        description={t('viewAsHint')}
        inputWrapperOrder={['label', 'input', 'description']}
        nothingFoundMessage={t('nobodyFound')}
        data={offered}
        filter={({ options }) => options}
        value={party?.id ?? null}
        onChange={choose}
        onSearchChange={setSought}
        onFocus={({ target }) => target.select()}
      />
      <iframe ref={frame} title={t('preview')} src="/manager/rsvp/#preview" onLoad={handOver} />
    </section>
  );
}
