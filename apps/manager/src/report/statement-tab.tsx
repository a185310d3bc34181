import { useFromList, useStatementClosing, useTexts, useWording } from '@guestlist/client/react';
import { statementOf, type Statement } from '@guestlist/domain';
import { balanceOf, cellText, closingText, statementSections } from '@guestlist/messages/documents';
import { reportScreens } from '@guestlist/messages/report-screens';
import { Button, Group, Text } from '@mantine/core';
import { useState, type ReactElement } from 'react';
import { Confirm } from '../kit/confirm';
import { Section } from '../kit/page';
import { Banner, Empty } from '../kit/states';
import { useSubmit } from '../kit/use-submit';
import { BigFigures } from './big-figures';
import { Adjustments, ContractEditor } from './contract-forms';
import { DeletedButBilled } from './deleted-but-billed';
import styles from './report.module.css';
import { SectionTable } from './section-table';

function AmountDue({ statement }: { statement: Statement }): ReactElement {
  const say = useWording();
  const { label, amount } = balanceOf(statement.amendment?.bill ?? statement.bill, say);
  return <BigFigures figures={[{ label, value: cellText(amount, say.language) }]} />;
}

function CloseDialog({ statement, onClose }: { statement: Statement; onClose: () => void }): ReactElement {
  const t = useTexts(reportScreens);
  const submit = useSubmit();
  const { warnings, actionLabel, intents } = useStatementClosing();
  return (
    <Confirm
      title={t('close.action')}
      action={actionLabel}
      onConfirm={() => submit(intents, t('close.done'))}
      onClose={onClose}
    >
      <div>
        <AmountDue statement={statement} />
        {t('close.detail')}
      </div>
      <div>
        {warnings.map((warning) => (
          <Banner key={warning} tone="caution">
            {warning}
          </Banner>
        ))}
        {warnings.length === 0 && (
          <Text role="status" c="var(--good)">
            {t('close.allAnswered')}
          </Text>
        )}
      </div>
    </Confirm>
  );
}

/** What is due now, and the way to close or reopen the statement. */
function Balance({ statement }: { statement: Statement }): ReactElement {
  const t = useTexts(reportScreens);
  const say = useWording();
  const submit = useSubmit();
  const [asking, setAsking] = useState<'close' | 'reopen'>();
  const stopAsking = (): void => setAsking(undefined);
  return (
    <Group justify="space-between">
      <AmountDue statement={statement} />
      <Button variant="default" onClick={() => setAsking(statement.closed ? 'reopen' : 'close')}>
        {t(statement.closed ? 'close.reopen' : 'close.action')}
      </Button>
      {statement.closed && (
        <Text size="sm" w="100%">
          {closingText(statement, say)}
        </Text>
      )}
      {asking === 'close' && <CloseDialog statement={statement} onClose={stopAsking} />}
      {asking === 'reopen' && (
        <Confirm
          title={t('close.reopen')}
          action={t('close.reopen')}
          onConfirm={() => submit([{ kind: 'statement.reopen' }], t('close.reopened'))}
          onClose={stopAsking}
        >
          {t('close.reopenDetail')}
        </Confirm>
      )}
    </Group>
  );
}

export function StatementTab(): ReactElement {
  const t = useTexts(reportScreens);
  const say = useWording();
  const statement = useFromList(statementOf);
  return (
    <div className={styles.columns}>
      {statement ? (
        <div>
          <Balance statement={statement} />
          <DeletedButBilled />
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
