import { useEvent, useFromList, useTexts, useWording } from '@guestlist/client/react';
import { closeStatementIntents, statementOf, type Intent, type Statement } from '@guestlist/domain';
import { balanceOf, cellText, closingText, statementSections } from '@guestlist/messages/documents';
import { reportScreens } from '@guestlist/messages/report-screens';
import { Button, Group, Text } from '@mantine/core';
import { useState, type ReactElement } from 'react';
import { Confirm } from '../kit/confirm';
import { Section } from '../kit/page';
import { Empty } from '../kit/states';
import { useSubmit } from '../kit/use-submit';
import { BigFigures } from './big-figures';
import { Adjustments, ContractEditor } from './contract-forms';
import styles from './report.module.css';
import { SectionTable } from './section-table';

/** What is due now, and the way to close or reopen the statement. */
function Balance({ statement, isProvisional }: { statement: Statement; isProvisional: boolean }): ReactElement {
  const t = useTexts(reportScreens);
  const say = useWording();
  const event = useEvent();
  const submit = useSubmit();
  const [asked, setAsked] = useState<Intent[]>();
  const action = t(statement.closed ? 'close.reopen' : 'close.action');
  const { label, amount } = balanceOf(statement.amendment?.bill ?? statement.bill, say);
  // The figures are taken at the click, so that what is frozen is what was on screen.
  function ask(): void {
    const { list, version } = event.state.getState();
    setAsked(statement.closed ? [{ kind: 'statement.reopen' }] : list && closeStatementIntents(list, version));
  }
  return (
    <Group justify="space-between">
      <BigFigures figures={[{ label, value: cellText(amount, say.language) }]} />
      <Button variant="default" onClick={ask}>
        {action}
      </Button>
      {statement.closed && (
        <Text size="sm" w="100%">
          {closingText(statement, say)}
        </Text>
      )}
      {asked && (
        <Confirm title={action} action={action} onConfirm={() => submit(asked)} onClose={() => setAsked(undefined)}>
          {t(statement.closed ? 'close.reopenDetail' : 'close.detail')}{' '}
          {isProvisional && !statement.closed && t('close.provisional')}
        </Confirm>
      )}
    </Group>
  );
}

export function StatementTab({ isProvisional }: { isProvisional: boolean }): ReactElement {
  const t = useTexts(reportScreens);
  const say = useWording();
  const statement = useFromList(statementOf);
  return (
    <div className={styles.columns}>
      {statement ? (
        <div>
          <Balance statement={statement} isProvisional={isProvisional} />
          {statementSections(statement, say).map((section) => (
            <Section key={section.key} title={section.title} hint={section.note}>
              <SectionTable section={section} />
            </Section>
          ))}
        </div>
      ) : (
        <div>
          <Empty title={t('tab.statement')}>{t('contract.missing')}</Empty>
        </div>
      )}
      <div>
        <ContractEditor />
        {statement && <Adjustments />}
      </div>
    </div>
  );
}
