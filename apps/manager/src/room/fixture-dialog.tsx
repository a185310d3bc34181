import { useDraft, useLanguage, useTexts } from '@guestlist/client/react';
import { limits, PLAN_REACH, type Fixture } from '@guestlist/domain';
import { planTexts } from '@guestlist/messages/floor-plan';
import { roomTexts } from '@guestlist/messages/room';
import { useState, type ReactElement } from 'react';
import { Field, FormDialog } from '../kit/form';
import type { ChangePlan } from './plan-edits';

function centimetres(metres: string): number | undefined {
  const length = Math.round(100 * Number(metres.replace(',', '.')));
  return length >= 10 && length <= PLAN_REACH ? length : undefined;
}

interface Props {
  fixture: Fixture;
  change: ChangePlan;
  onClose: () => void;
}

export function FixtureDialog({ fixture, change, onClose }: Props): ReactElement {
  const t = useTexts(planTexts);
  const language = useLanguage();
  const kind = useTexts(roomTexts)(`fixture.${fixture.kind}`);
  const metres = (length: number): string => (length / 100).toLocaleString(language, { useGrouping: false });
  const stored = { name: fixture.name ?? '', width: metres(fixture.width), depth: metres(fixture.height) };
  const draft = useDraft(`fixture/${fixture.id}`, stored);
  const [wasTried, setTried] = useState(false);
  const isPicture = fixture.kind === 'picture';

  async function save(): Promise<void> {
    const width = centimetres(draft.values.width);
    const height =
      isPicture && width ? Math.ceil((width * fixture.height) / fixture.width) : centimetres(draft.values.depth);
    if (!width || !height) return setTried(true);
    const fixtures = [{ ...fixture, name: draft.values.name.trim() || undefined, width, height }];
    if (!(await change(() => ({ intents: [{ kind: 'plan.edit', fixtures }] })))) return;
    draft.discard();
    onClose();
  }

  const length = (side: 'width' | 'depth'): ReactElement => (
    <Field
      inputMode="decimal"
      label={t(side)}
      error={wasTried && !centimetres(draft.values[side]) && t('badLength', { most: PLAN_REACH / 100 })}
      value={draft.values[side]}
      onChange={(text) => draft.set({ [side]: text })}
    />
  );
  return (
    <FormDialog title={fixture.name ?? kind} action={t('save')} draft={draft} onSubmit={save} onClose={onClose}>
      {!isPicture && (
        <Field
          data-autofocus
          label={t('name')}
          placeholder={kind}
          maxLength={limits.tableLength}
          value={draft.values.name}
          onChange={(name) => draft.set({ name })}
        />
      )}
      {length('width')}
      {!isPicture && length('depth')}
    </FormDialog>
  );
}
