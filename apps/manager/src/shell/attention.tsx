import { useAttention, useEventState, useTexts, type AttentionItem } from '@guestlist/client/react';
import { attentionTexts } from '@guestlist/messages/attention';
import { Button, Group, Modal, Text } from '@mantine/core';
import { useState, type ReactElement } from 'react';
import { Section } from '../kit/page';
import { Banner, Problem } from '../kit/states';

function Decision({ item, busy }: { item: AttentionItem; busy: boolean }): ReactElement {
  return (
    <Section title={item.title}>
      {item.lines.map((line, index) => (
        <Text key={index} size="sm">
          {line}
        </Text>
      ))}
      <Problem message={item.warning} />
      <Group gap="xs" mt="sm">
        {item.choices.map(({ label, choose }, index) => (
          <Button key={index} variant="default" disabled={busy} onClick={choose}>
            {label}
          </Button>
        ))}
        {item.singly && (
          <Button variant="subtle" onClick={item.singly.choose}>
            {item.singly.label}
          </Button>
        )}
      </Group>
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
        <Banner tone="caution">
          <span>{t('count', { count: items.length })}</span>
          <Button size="compact-sm" variant="subtle" onClick={() => setOpen(true)}>
            {t('review')}
          </Button>
        </Banner>
      )}
      <Modal opened={isOpen} onClose={() => setOpen(false)} title={t('title')} size="lg">
        {result?.failed ? <Problem message={result.text} /> : <output>{result?.text}</output>}
        {result?.undo && (
          <Button size="compact-sm" variant="subtle" ml="xs" onClick={result.undo.run}>
            {result.undo.label}
          </Button>
        )}
        {handInsUnknown && <Banner tone="caution">{t('handInsUnknown')}</Banner>}
        {items.map((item) => (
          <Decision key={item.key} item={item} busy={busy} />
        ))}
        {items.length === 0 && <Text my="md">{t('empty')}</Text>}
      </Modal>
    </>
  );
}

/** A count of what awaits the producer's decision, on every page of an event, and the dialog for deciding. */
export function Attention(): ReactElement | false {
  return useEventState((state) => state.role === 'producer') && <Decisions />;
}
