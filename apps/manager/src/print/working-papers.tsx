import { useTexts, useWording } from '@guestlist/client/react';
import { askedFields } from '@guestlist/domain';
import { reportScreens } from '@guestlist/messages/report-screens';
import { Checkbox, Group } from '@mantine/core';
import { useState, type ReactElement } from 'react';
import { Section } from '../kit/page';
import { Downloads } from '../report/downloads';

/** The paper that staff and the caterer work from. */
export function WorkingPapers(): ReactElement {
  const t = useTexts(reportScreens);
  const say = useWording();
  const [fields, setFields] = useState(() => askedFields(say.setup).map(({ id }) => id));
  return (
    <>
      <Section title={say.t('document.caterer-sheet')} hint={t('paper.catererHint')}>
        {say.setup.fields.length > 0 && (
          <Checkbox.Group label={t('paper.fields')} value={fields} onChange={setFields} mb="md">
            <Group mt="xs">
              {say.setup.fields.map(({ id, label }) => (
                <Checkbox key={id} value={id} label={label} />
              ))}
            </Group>
          </Checkbox.Group>
        )}
        <Downloads name="caterer-sheet" fields={fields} />
      </Section>
      <Section title={say.t('document.door-list')} hint={t('paper.doorHint')}>
        <Downloads name="door-list" />
      </Section>
      <Section title={say.t('document.table-list')} hint={t('paper.tableHint')}>
        <Downloads name="table-list" />
      </Section>
    </>
  );
}
