import { useState, type ComponentProps, type ReactElement } from 'react';
import { Chip, Choice, Dialog, View } from '../kit';

type Props<Value> = ComponentProps<typeof Choice<Value>> & { shown: string; title: string };

/** A word in a header, which opens a choice. */
export function HeaderPicker<Value>({ shown, title, onChange, ...choice }: Props<Value>): ReactElement {
  const [isOpen, setOpen] = useState(false);
  function choose(value: Value): void {
    setOpen(false);
    onChange(value);
  }
  return (
    <View style={{ maxWidth: '45%', flexShrink: 1 }}>
      <Chip bare role="button" icon="open" selected={false} label={shown} onPress={() => setOpen(true)} />
      {isOpen && (
        <Dialog title={title} onClose={() => setOpen(false)}>
          <Choice {...choice} onChange={choose} />
        </Dialog>
      )}
    </View>
  );
}
