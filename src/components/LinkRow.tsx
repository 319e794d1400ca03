import type {ReactElement} from 'react';
import {Icon} from './Icon';
import {IconRow, type IconRowProps} from './IconRow';
import {Tappable} from './Tappable';

interface Props extends IconRowProps {
  onPress: () => void;
  testID?: string;
}

export function LinkRow({onPress, testID, ...row}: Props): ReactElement {
  const label = [row.title, row.value, row.detail].filter(Boolean).join(', ');
  const chevron = <Icon name="chevron-forward" size={18} color="muted" />;
  return (
    <Tappable label={label} onPress={onPress} testID={testID}>
      <IconRow {...row} trailing={!row.destructive && chevron} />
    </Tappable>
  );
}
