import { useAttention, useEventState, useTexts, type AttentionItem } from '@guestlist/client/react';
import { attentionTexts } from '@guestlist/messages/attention';
import { useState, type ReactElement } from 'react';
import { Banner, Button, Dialog, Fill, Row, Section, Text } from '../kit';

function Decision({ item, busy }: { item: AttentionItem; busy: boolean }): ReactElement {
  return (
    <Section title={item.title}>
      <Text>{item.lines.join('\n')}</Text>
      {item.warning !== undefined && <Banner tone="danger" text={item.warning} />}
      <Row>
        {item.choices.map(({ label, warning, choose }, index) => (
          <Fill key={index}>
            <Button kind={warning ? 'danger' : 'outline'} label={label} busy={busy} onPress={choose} />
          </Fill>
        ))}
      </Row>
      {item.singly && <Button kind="plain" label={item.singly.label} onPress={item.singly.choose} />}
    </Section>
  );
}

function Decisions(): ReactElement {
  const t = useTexts(attentionTexts);
  const { items, result, handInsUnknown, busy } = useAttention();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      {items.length > 0 && (
        <Banner text={t('count', { count: items.length })}>
          <Button kind="plain" label={t('review')} onPress={() => setOpen(true)} />
        </Banner>
      )}
      {isOpen && (
        <Dialog title={t('title')} onClose={() => setOpen(false)}>
          {result?.text ? (
            <Text role="status" tone={result.failed ? 'danger' : 'good'}>
              {result.text}
            </Text>
          ) : null}
          {result?.undo && <Button kind="plain" label={result.undo.label} onPress={result.undo.run} />}
          {handInsUnknown && <Banner text={t('handInsUnknown')} />}
          {items.map((item) => (
            <Decision key={item.key} item={item} busy={busy} />
          ))}
          {items.length === 0 && <Text tone="faded">{t('empty')}</Text>}
        </Dialog>
      )}
    </>
  );
}

/** A count of what awaits the producer's decision, and the dialog for deciding. */
export function Attention(): ReactElement | false {
  return useEventState((state) => state.role === 'producer') && <Decisions />;
}
