import { useAct, useClient, useFromList, useTexts } from '@guestlist/client/react';
import { useCaveats, useHasPassed, useStatementClosing, useWording } from '@guestlist/client/react/reports';
import { statementOf, totalsOf, type Statement } from '@guestlist/domain';
import {
  balanceOf,
  cellText,
  closingText,
  joined,
  statementSections,
  totalsSection,
} from '@guestlist/messages/documents';
import { reportScreens } from '@guestlist/messages/report-screens';
import { useCallback, useState, type ReactElement } from 'react';
import { Linking } from 'react-native';
import { OccasionButton } from '../event/door-occasion';
import { useEventPath } from '../event/use-open-event';
import { Banner, Button, confirm, Dialog, goBack, Screen, Text } from '../kit';
import { AdjustmentDialog, Adjustments, ContractDialog } from './contract-dialogs';
import { DeletedButBilled } from './deleted-but-billed';
import { Ledger, LedgerSection } from './ledger';
import { LookAlikes, Provisional } from './provisional';

export function ReportScreen(): ReactElement {
  const t = useTexts(reportScreens);
  const say = useWording();
  const path = useEventPath();
  const { serverUrl } = useClient();
  const { caveats, lookAlikes } = useCaveats();
  const started = useHasPassed(say.setup.startsAt);
  const totals = useFromList(useCallback((list) => totalsOf(list, { started }), [started]));
  const query = say.setup.occasionId ? `?occasion=${say.setup.occasionId}` : '';
  const openFull = (): Promise<unknown> => Linking.openURL(`${serverUrl}/manager${path}/report${query}`);
  return (
    <Screen
      title={t('title')}
      actions={<OccasionButton />}
      onBack={() => goBack(`${path}/manage`)}
      footer={<Button kind="main" label={t('openFull')} onPress={openFull} />}
    >
      <Provisional caveats={caveats} />
      <LedgerSection section={totalsSection(totals, say)} />
      <LookAlikes lookAlikes={lookAlikes} />
      <CaterersStatement isProvisional={caveats.length > 0} />
    </Screen>
  );
}

function CaterersStatement({ isProvisional }: { isProvisional: boolean }): ReactElement {
  const t = useTexts(reportScreens);
  const say = useWording();
  const act = useAct();
  const statement = useFromList(statementOf);
  const [editing, setEditing] = useState<'contract' | 'adjustments' | 'closing'>();

  async function reopen(): Promise<void> {
    const question = { title: t('close.reopen'), detail: t('close.reopenDetail'), action: t('close.reopen') };
    if (await confirm(question)) await act([{ kind: 'statement.reopen' }], { done: t('close.reopened') });
  }

  const standing = statement
    ? joined(isProvisional && say.t('provisional'), closingText(statement, say))
    : t('contract.missing');
  return (
    <>
      <Text role="heading" aria-level={2} variant="name">
        {t('tab.statement')}
      </Text>
      {statement && <AmountDue statement={statement} />}
      {standing ? <Text tone={statement && isProvisional ? 'caution' : 'faded'}>{standing}</Text> : null}
      {statement && <DeletedButBilled />}
      {statement &&
        statementSections(statement, say).map((section) => <LedgerSection key={section.key} section={section} />)}
      <Button label={t(statement ? 'contract.edit' : 'contract.enter')} onPress={() => setEditing('contract')} />
      {statement && <Adjustments onAdd={() => setEditing('adjustments')} />}
      {statement?.closed && <Button label={t('close.reopen')} onPress={reopen} />}
      {statement && !statement.closed && <Button label={t('close.action')} onPress={() => setEditing('closing')} />}
      {statement && editing === 'closing' && (
        <CloseDialog statement={statement} onClose={() => setEditing(undefined)} />
      )}
      {editing === 'contract' && <ContractDialog onClose={() => setEditing(undefined)} />}
      {editing === 'adjustments' && <AdjustmentDialog onClose={() => setEditing(undefined)} />}
    </>
  );
}

function AmountDue({ statement }: { statement: Statement }): ReactElement {
  const say = useWording();
  const { label, amount } = balanceOf(statement.amendment?.bill ?? statement.bill, say);
  return <Ledger large label={label} value={cellText(amount, say.language)} />;
}

function CloseDialog({ statement, onClose }: { statement: Statement; onClose: () => void }): ReactElement {
  const t = useTexts(reportScreens);
  const act = useAct();
  const { warnings, actionLabel, intents } = useStatementClosing();
  async function close(): Promise<void> {
    onClose();
    await act(intents, { done: t('close.done') });
  }
  return (
    <Dialog title={t('close.action')} onClose={onClose}>
      <AmountDue statement={statement} />
      <Text>{t('close.detail')}</Text>
      {warnings.map((warning) => (
        <Banner key={warning} text={warning} />
      ))}
      {warnings.length === 0 && <Text tone="good">{t('close.allAnswered')}</Text>}
      <Button kind={warnings.length > 0 ? 'danger' : 'main'} label={actionLabel} onPress={close} />
    </Dialog>
  );
}
