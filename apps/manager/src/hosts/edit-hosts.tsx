import { useAct, useDraft, useLanguage, useTexts } from '@guestlist/client/react';
import {
  clientClosingTime,
  formatPhone,
  HostFinder,
  instantOfWallTime,
  limits,
  normalizePhone,
  wallTime,
  type Host,
  type HostChanges,
  type Intent,
  type Setup,
} from '@guestlist/domain';
import { hostTexts } from '@guestlist/messages/hosts';
import { shareTexts } from '@guestlist/messages/share-page';
import { vocabulary } from '@guestlist/messages/vocabulary';
import { Button, Checkbox } from '@mantine/core';
import { useState, type ReactElement, type ReactNode } from 'react';
import { dateAndTime, isPlausible } from '../events/event-time';
import { Field, FormDialog } from '../kit/form';
import { Help } from '../kit/lines';
import { Problem } from '../kit/states';
import { readQuota } from './typed-hosts';

/** A value is null where the hosts differ. */
type HostForm = Record<'name' | 'phone' | 'quota' | 'closes', string | null> & { seesArrivals: boolean | null };

function formOf(hosts: Host[], { country, timeZone }: Setup): HostForm {
  function shared<Value>(read: (host: Host) => Value): Value | null {
    const [value = null, ...others] = new Set(hosts.map(read));
    return others.length > 0 ? null : value;
  }
  return {
    name: shared(({ name }) => name),
    phone: shared(({ phone }) => (phone ? formatPhone(phone, country) : '')),
    quota: shared(({ quota }) => String(quota ?? '')),
    closes: shared(({ closesAt }) => (closesAt === undefined ? '' : wallTime(closesAt, timeZone))),
    seesArrivals: shared(({ seesArrivals = false }) => seesArrivals),
  };
}

/** What cannot be read is undefined. */
function changesFrom({ name, phone, quota, closes, seesArrivals }: Partial<HostForm>, setup: Setup): HostChanges {
  const read = <Value,>(text: string | null | undefined, parse: (text: string) => Value): Value | null | undefined =>
    typeof text !== 'string' ? undefined : text.trim() === '' ? null : parse(text.trim());
  return {
    name: read(name, String) ?? undefined,
    phone: read(phone, (text) => normalizePhone(text, setup.country)),
    quota: read(quota, readQuota),
    closesAt: read(closes, (text) => (isPlausible(text) ? instantOfWallTime(text, setup.timeZone) : undefined)),
    seesArrivals: seesArrivals ?? undefined,
  };
}

interface Props {
  hosts: Host[];
  setup: Setup;
  onClose: () => void;
  children?: ReactNode;
}

/** One host's details, or what several have in common. */
export function EditHosts({ hosts, setup, onClose, children }: Props): ReactElement {
  const t = useTexts(hostTexts);
  const share = useTexts(shareTexts);
  const word = useTexts(vocabulary);
  const language = useLanguage();
  const act = useAct();
  const only = hosts.length === 1 ? hosts[0] : undefined;
  const who = only?.name ?? t('hosts', { count: hosts.length });
  const draft = useDraft(`host/${only?.id ?? 'several'}`, formOf(hosts, setup));
  const { values, changes: typed } = draft;
  const [problems, setProblems] = useState<Partial<Record<keyof HostForm | 'form', string>>>({});
  const field = (name: Exclude<keyof HostForm, 'seesArrivals'>): Parameters<typeof Field>[0] => ({
    value: values[name] ?? '',
    placeholder: values[name] === null ? t('various') : undefined,
    error: problems[name],
    onChange: (text) => draft.set({ [name]: text }),
  });

  async function send(intents: Intent[], done: string): Promise<void> {
    if (!(await act(intents, { done, onProblem: (form) => setProblems({ form }) }))) return;
    draft.discard();
    onClose();
  }

  async function save(form: HTMLFormElement): Promise<void> {
    const changes = changesFrom(typed, setup);
    const found: typeof problems = {};
    if (typed.name !== undefined && !changes.name) found.name = t('noName');
    if (changes.name && (new HostFinder(setup).find(changes.name) ?? only?.id) !== only?.id) found.name = t('exists');
    if (typed.phone && changes.phone === undefined) found.phone = t('badPhone');
    if (typed.quota && changes.quota === undefined) found.quota = t('badQuota');
    if (!form.checkValidity() || (typed.closes && changes.closesAt === undefined)) found.closes = share('closesBad');
    else if ((changes.closesAt ?? 0) > setup.startsAt) found.closes = share('closesLate');
    setProblems(found);
    if (Object.keys(found).length > 0) return;
    if (!draft.isDirty) return onClose();
    await send(
      hosts.map(({ id }) => ({ kind: 'host.edit', hostId: id, changes })),
      t('saved', { who }),
    );
  }

  const remove = (): Promise<void> =>
    send(
      hosts.map(({ id }) => ({ kind: 'host.delete', hostId: id })),
      t('deleted', { who }),
    );
  const removal = (
    <Button variant="outline" color="red" onClick={() => void remove()}>
      {t('delete')}
    </Button>
  );
  const when = dateAndTime(clientClosingTime(setup), setup.timeZone, language);
  return (
    <FormDialog title={who} action={t('save')} otherAction={removal} draft={draft} onSubmit={save} onClose={onClose}>
      {only ? (
        <>
          <Field label={word('property.name')} maxLength={limits.nameLength} {...field('name')} />
          <Field type="tel" label={word('property.phone')} {...field('phone')} />
        </>
      ) : (
        <Help>{t('onlyChanged')}</Help>
      )}
      <Field data-autofocus inputMode="numeric" label={t('quota')} description={t('quotaHelp')} {...field('quota')} />
      <Field
        type="datetime-local"
        label={t('deadline')}
        description={t('deadlineHelp', { when })}
        {...field('closes')}
      />
      <Checkbox
        label={t('seesArrivals')}
        description={t('seesArrivalsHelp')}
        checked={values.seesArrivals === true}
        indeterminate={values.seesArrivals === null}
        onChange={({ target }) => draft.set({ seesArrivals: target.checked })}
      />
      {children}
      <Problem message={problems.form} />
    </FormDialog>
  );
}
