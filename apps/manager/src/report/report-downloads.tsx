import { useFromList, useTexts, useWording } from '@guestlist/client/react';
import { reportOf, type EventList } from '@guestlist/domain';
import { printedBreakdowns } from '@guestlist/messages/documents';
import { printTexts } from '@guestlist/messages/print';
import { Button, Checkbox, Group, Popover, Stack } from '@mantine/core';
import { useCallback, useState, type ReactElement } from 'react';
import { Downloads } from './downloads';

interface Props {
  leftOut: string[];
  onChange: (leftOut: string[]) => void;
}

function BreakdownChoices({ leftOut, onChange }: Props): ReactElement {
  const say = useWording();
  const sections = useFromList(
    useCallback((list: EventList) => printedBreakdowns(reportOf(list, { started: true }), say), [say]),
  );
  return (
    <Stack gap="sm" mah="60vh" style={{ overflowY: 'auto' }}>
      {sections.map(({ key, title }) => (
        <Checkbox
          key={key}
          label={title}
          checked={!leftOut.includes(key)}
          onChange={({ target }) =>
            onChange(target.checked ? leftOut.filter((each) => each !== key) : [...leftOut, key])
          }
        />
      ))}
    </Stack>
  );
}

export function ReportDownloads(): ReactElement {
  const t = useTexts(printTexts);
  const [leftOut, setLeftOut] = useState<string[]>([]);
  return (
    <Group gap="xs">
      <Popover position="bottom-end" trapFocus>
        <Popover.Target>
          <Button variant="subtle">{t('breakdowns')}</Button>
        </Popover.Target>
        <Popover.Dropdown>
          <BreakdownChoices leftOut={leftOut} onChange={setLeftOut} />
        </Popover.Dropdown>
      </Popover>
      <Downloads main name="report" leftOut={leftOut} />
    </Group>
  );
}
