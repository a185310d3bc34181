import { useTexts, useWording } from '@guestlist/client/react';
import { hostsOf, labelSheetNames, labelSheets, type LabelSheetName } from '@guestlist/domain';
import { printTexts } from '@guestlist/messages/print';
import { Group, NativeSelect, Text } from '@mantine/core';
import type { ReactElement } from 'react';

export interface BadgeChoices {
  sheet: LabelSheetName;
  firstLabel: string;
  detail?: string;
}

interface Props {
  choices: BadgeChoices;
  onChange: (choices: BadgeChoices) => void;
}

export function BadgeOptions({ choices, onChange }: Props): ReactElement {
  const t = useTexts(printTexts);
  const { term, setup } = useWording();
  const { columns, rows } = labelSheets[choices.sheet];
  return (
    <>
      <Group align="end">
        <NativeSelect
          label={t('sheet')}
          data={labelSheetNames.map((value) => ({ value, label: t(`sheets.${value}`) }))}
          value={choices.sheet}
          onChange={({ target }) => onChange({ ...choices, sheet: target.value as LabelSheetName, firstLabel: '1' })}
        />
        <NativeSelect
          label={t('detail')}
          data={[
            { value: '', label: t('nothing') },
            { value: 'table', label: term('property.table') },
            { value: 'group', label: term('property.group') },
            ...(hostsOf(setup).length > 0 ? [{ value: 'host', label: term('property.hostId') }] : []),
            ...setup.fields.map(({ id, label }) => ({ value: id, label })),
          ]}
          value={choices.detail ?? ''}
          onChange={({ target }) => onChange({ ...choices, detail: target.value || undefined })}
        />
        <NativeSelect
          label={t('firstLabel')}
          data={Array.from({ length: columns * rows }, (_, at) => String(at + 1))}
          value={choices.firstLabel}
          onChange={({ target }) => onChange({ ...choices, firstLabel: target.value })}
        />
      </Group>
      <Text size="sm" c="dimmed" mt="xs" mb="md">
        {t('firstLabelHint')}
      </Text>
    </>
  );
}
