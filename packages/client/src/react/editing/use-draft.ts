import { dequal } from 'dequal/lite';
import { useContext, useEffectEvent, useLayoutEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { useClient, useSession } from '../client-context';
import { EventContext } from '../event-context';
import { Drafts, draftsOf } from './drafts';
import { layOver } from './lay-over';
import { useAskBeforeUnload, type TypedWork } from './use-leaving';

export interface FormDraft<Values> extends TypedWork {
  /** What to show: the live values, with the user's changes laid over them. */
  values: Values;
  /** What to send: only the values that the user has made differ from the live ones. */
  changes: Partial<Values>;
  /** For an edit's `seenVersion`. */
  seenVersion: number;
  set: (changed: Partial<Values>) => void;
}

const outsideEvents = new Drafts();

/** As it would come back from the disk, and safe from a form library that changes its values in place. */
function asStored<Values>(values: Values): Values {
  return JSON.parse(JSON.stringify(values)) as Values;
}

/**
 * The way for a form to hold its values. They follow `live`, which is given afresh at each render, except where the
 * user has typed. Typed work is kept on the device under `name` until `discard`, which a form calls once it has saved.
 * Values are plain JSON, and never a password.
 */
export function useDraft<Values extends object>(formName: string, live: Values): FormDraft<Values> {
  const event = useContext(EventContext);
  const { storage } = useClient().platform;
  const userId = useSession().user?.id;
  const drafts = event ? draftsOf(event, storage) : outsideEvents;
  const owner = event ? event.state.getState().setup?.occasionId : String(userId);
  const name = owner ? `${owner}/${formName}` : formName;
  const kept = useStore(drafts.state, (all) => all[name]);
  const [wasTouched, setTouched] = useState(false);
  const liveText = JSON.stringify(live);
  const seen = useMemo(() => JSON.parse(liveText) as Values, [liveText]);
  const values = useMemo(() => layOver(seen, kept?.seen, kept?.typed), [seen, kept]);
  const changedKeys = (Object.keys({ ...seen, ...values }) as (keyof Values)[]).filter(
    (key) => !dequal(seen[key], values[key]),
  );
  const isDirty = changedKeys.length > 0;
  const seenVersion = kept?.seenVersion ?? event?.state.getState().version ?? 0;
  useAskBeforeUnload(isDirty && !event);

  function set(changed: Partial<Values>): void {
    const latest = drafts.state.getState()[name];
    const shown = layOver(seen, latest?.seen, latest?.typed);
    const typed = asStored({ ...shown, ...changed });
    if (dequal(typed, shown)) return;
    setTouched(true);
    drafts.keep(name, dequal(typed, seen) ? undefined : { seen, typed, seenVersion });
  }

  return {
    values,
    changes: Object.fromEntries(changedKeys.map((key) => [key, values[key]])) as Partial<Values>,
    isDirty,
    isResumed: isDirty && !wasTouched,
    seenVersion,
    set,
    discard: () => drafts.keep(name, undefined),
  };
}

/** For a form library that holds a copy of the values: `show` is called whenever that copy has fallen behind. */
export function useShownDraft<Values>(
  { values }: FormDraft<Values>,
  form: { shown: () => Values; show: (values: Values) => void },
): void {
  const catchUp = useEffectEvent((latest: Values) => {
    if (!dequal(asStored(form.shown()), latest)) form.show(asStored(latest));
  });
  useLayoutEffect(() => catchUp(values), [values]);
}
