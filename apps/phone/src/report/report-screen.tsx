import { useCaveats, useClient, useEvent, useFromList, useTexts, useWording } from '@guestlist/client/react';
import { closeStatementIntents, figuresOf, statementOf } from '@guestlist/domain';
import {
  balanceOf,
  cellText,
  closingText,
  joined,
  statementSections,
  totalsSection,
} from '@guestlist/messages/documents';
import { reportScreens } from '@guestlist/messages/report-screens';
import { useState, type ReactElement } from 'react';
import { Linking } from 'react-native';
import { useEventPath, useList } from '../event/use-open-event';
import { useSubmit } from '../event/use-submit';
import { Button, confirm, goBack, Screen, Text } from '../kit';
import { AdjustmentDialog, ContractDialog } from './contract-dialogs';
import { Ledger, LedgerSection } from './ledger';
import { LookAlikes, Provisional } from './provisional';

export function ReportScreen(): ReactElement {
  const t = useTexts(reportScreens);
  const say = useWording();
  const path = useEventPath();
  const { serverUrl } = useClient();
  const { caveats, lookAlikes } = useCaveats();
  const figures = useFromList(figuresOf);
  const openFull = (): Promise<unknown> => Linking.openURL(`${serverUrl}/manager${path}/report`);
  return (
    <Screen
      title={t('title')}
      onBack={() => goBack(`${path}/manage`)}
      footer={<Button kind="main" label={t('openFull')} onPress={openFull} />}
    >
      <Provisional caveats={caveats} />
      <LedgerSection section={totalsSection(figures, say)} />
      <LookAlikes lookAlikes={lookAlikes} />
      <CaterersStatement isProvisional={caveats.length > 0} />
    </Screen>
  );
}

function CaterersStatement({ isProvisional }: { isProvisional: boolean }): ReactElement {
  const t = useTexts(reportScreens);
  const say = useWording();
  const event = useEvent();
  const list = useList();
  const submit = useSubmit();
  const statement = useFromList(statementOf);
  const [editing, setEditing] = useState<'contract' | 'adjustments'>();

  async function close(): Promise<void> {
    // Taken before the question, so that what is frozen is what was on screen.
    const intents = closeStatementIntents(list, event.state.getState().version);
    const detail = isProvisional ? `${t('close.detail')} ${t('close.provisional')}` : t('close.detail');
    if (await confirm({ title: t('close.action'), detail, action: t('close.action') })) await submit(intents);
  }

  async function reopen(): Promise<void> {
    const question = { title: t('close.reopen'), detail: t('close.reopenDetail'), action: t('close.reopen') };
    if (await confirm(question)) await submit([{ kind: 'statement.reopen' }]);
  }

  const balance = statement && balanceOf(statement.amendment?.bill ?? statement.bill, say);
  const standing = statement
    ? joined(isProvisional && say.t('provisional'), closingText(statement, say))
    : t('contract.missing');
  return (
    <>
      <Text role="heading" aria-level={2} variant="name">
        {t('tab.statement')}
      </Text>
      {balance && <Ledger large label={balance.label} value={cellText(balance.amount, say.language)} />}
      {standing ? <Text tone={statement && isProvisional ? 'caution' : 'faded'}>{standing}</Text> : null}
      {statement &&
        statementSections(statement, say).map((section) => <LedgerSection key={section.key} section={section} />)}
      <Button label={t(statement ? 'contract.edit' : 'contract.enter')} onPress={() => setEditing('contract')} />
      {statement && <Button label={t('adjustments.title')} onPress={() => setEditing('adjustments')} />}
      {statement?.closed && <Button label={t('close.reopen')} onPress={reopen} />}
      {statement && !statement.closed && <Button label={t('close.action')} onPress={close} />}
      {editing === 'contract' && <ContractDialog onClose={() => setEditing(undefined)} />}
      {editing === 'adjustments' && <AdjustmentDialog onClose={() => setEditing(undefined)} />}
    </>
  );
}
