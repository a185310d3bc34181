import type { ReactElement } from 'react';
import { Fill, Icon, Row, Text, Touchable } from '../kit';

interface Props {
  label: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
}

/** For a whole sentence, which a chip would cut short. */
export function Checkbox({ label, checked, onChange }: Props): ReactElement {
  return (
    <Touchable role="checkbox" aria-checked={checked} onPress={() => onChange(!checked)}>
      <Row>
        <Icon name={checked ? 'present' : 'not_arrived'} tone={checked ? 'good' : 'ink'} />
        <Fill>
          <Text>{label}</Text>
        </Fill>
      </Row>
    </Touchable>
  );
}
