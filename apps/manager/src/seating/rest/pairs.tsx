import { useAct, useFromList, useNaming, useTexts } from '@guestlist/client/react';
import {
  findGuests,
  listedIn,
  pairKey,
  pairRules,
  tableKey,
  type EventList,
  type Pair,
  type PairRule,
} from '@guestlist/domain';
import { pairsOf } from '@guestlist/domain/room';
import { restTexts } from '@guestlist/messages/seat-the-rest';
import { Button, Group, Select, Stack, Text, type ComboboxItem } from '@mantine/core';
import { useCallback, useState, type ReactElement } from 'react';
import { Line, LineButton, Lines } from '../../kit/lines';
import styles from '../seating.module.css';

const SUGGESTIONS = 8;

function pairsIn(list: EventList): (Pair & { isBroken: boolean })[] {
  return pairsOf(list).map((pair) => {
    const [one, other] = pair.personIds.map((id) => tableKey(list.person(id)?.table ?? ''));
    return { ...pair, isBroken: Boolean(one && other) && (one === other) !== (pair.rule === 'together') };
  });
}

export function Pairs(): ReactElement {
  const t = useTexts(restTexts);
  const act = useAct();
  const name = useNaming();
  const pairs = useFromList(pairsIn);
  const [[one, other], setChosen] = useState<(ComboboxItem | undefined)[]>([]);
  const [problem, setProblem] = useState<string>();

  function set(personIds: Pair['personIds'], rule: PairRule | null): Promise<boolean> {
    setProblem(undefined);
    return act([{ kind: 'pair.set', personIds, rule }], { done: null, onProblem: setProblem });
  }

  async function add(rule: PairRule): Promise<void> {
    if (!one || !other) setProblem(t('chooseTwo'));
    else if (await set([one.value, other.value], rule)) setChosen([]);
  }

  return (
    <details className={styles.pairs}>
      <summary>{t('pairs', { pairs: pairs.length })}</summary>
      <Stack gap="xs" pt="xs">
        {pairs.length > 0 && (
          <Lines>
            {pairs.map((pair) => {
              const who = t('both', { one: name([pair.personIds[0]]), other: name([pair.personIds[1]]) });
              return (
                <Line key={pairKey(pair)} name={who} details={[t(`rule.${pair.rule}`), pair.isBroken && t('broken')]}>
                  <LineButton label={t('removePair', { who })} onClick={() => void set(pair.personIds, null)}>
                    {t('remove')}
                  </LineButton>
                </Line>
              );
            })}
          </Lines>
        )}
        <Group grow w="100%" gap="xs">
          <PartyChoice label={t('one')} chosen={one} onChoose={(party) => setChosen([party, other])} />
          <PartyChoice label={t('other')} chosen={other} onChoose={(party) => setChosen([one, party])} />
        </Group>
        <Group gap="xs">
          {pairRules.map((rule) => (
            <Button key={rule} variant="default" onClick={() => void add(rule)}>
              {t(`rule.${rule}`)}
            </Button>
          ))}
        </Group>
        {problem && (
          <Text role="alert" size="sm" c="var(--danger)">
            {problem}
          </Text>
        )}
      </Stack>
    </details>
  );
}

interface PartyChoiceProps {
  label: string;
  chosen: ComboboxItem | undefined;
  onChoose: (party: ComboboxItem | undefined) => void;
}

function PartyChoice({ label, chosen, onChoose }: PartyChoiceProps): ReactElement {
  const [query, setQuery] = useState('');
  const parties = useFromList(
    useCallback((list: EventList) => (query.trim() ? findGuests(list, { query }).parties() : []), [query]),
  );
  const found = parties.slice(0, SUGGESTIONS).map((party) => {
    const companions = listedIn(party).length - 1;
    return { value: party.id, label: companions > 0 ? `${party.name} +${companions}` : party.name };
  });
  return (
    <Select
      searchable
      selectFirstOptionOnChange
      allowDeselect={false}
      label={label}
      data={chosen && !found.some(({ value }) => value === chosen.value) ? [...found, chosen] : found}
      filter={({ options }) => options}
      value={chosen?.value ?? null}
      onSearchChange={setQuery}
      onChange={(_, party) => onChoose(party ?? undefined)}
      // Enter here chooses a guest. It must not accept the proposal.
      onKeyDown={(event) => event.key === 'Enter' && event.preventDefault()}
    />
  );
}
