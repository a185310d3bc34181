import { useTexts } from '@guestlist/client/react';
import { columnTexts } from '@guestlist/messages/grid-columns';
import { ActionIcon, Button, Checkbox, Group, Popover } from '@mantine/core';
import { ArrowDown, ArrowUp, Columns3 } from 'lucide-react';
import { memo, type ReactElement } from 'react';
import type { ColumnLayout } from './use-column-layout';

export const ColumnMenu = memo(function ColumnMenu({ layout }: { layout: ColumnLayout }): ReactElement {
  const t = useTexts(columnTexts);
  const movable = layout.ordered.slice(1);
  return (
    <Popover position="bottom-start" width={300} trapFocus returnFocus>
      <Popover.Target>
        <Button variant="default" leftSection={<Columns3 size={16} />}>
          {t('columns')}
        </Button>
      </Popover.Target>
      <Popover.Dropdown mah="65vh" style={{ overflowY: 'auto' }}>
        {movable.map((column, place) => (
          <Group key={column.key} gap={0} wrap="nowrap">
            <Checkbox
              flex={1}
              label={column.label}
              checked={layout.shown.includes(column)}
              onChange={() => layout.toggle(column.key)}
            />
            {([-1, 1] as const).map((by) => (
              <ActionIcon
                key={by}
                variant="subtle"
                size="lg"
                aria-label={t(by < 0 ? 'earlier' : 'later', { name: column.label })}
                disabled={!movable[place + by]}
                onClick={() => layout.move(column.key, by)}
              >
                {by < 0 ? <ArrowUp size={16} /> : <ArrowDown size={16} />}
              </ActionIcon>
            ))}
          </Group>
        ))}
        <Button variant="subtle" size="compact-sm" mt="xs" onClick={layout.reset}>
          {t('reset')}
        </Button>
      </Popover.Dropdown>
    </Popover>
  );
});
