import type {ReactElement} from 'react';
import {Button} from '../../components/Button';
import {IconRow} from '../../components/IconRow';
import {RowGroup} from '../../components/RowGroup';
import type {UsualHours} from '../../pace/baseline';
import {useTimeFormat} from '../../store/hooks';
import {formatTime} from '../../text/times';
import {useSuggestPlan} from '../useSuggestPlan';

export function UsualHoursCard({hours, usable}: UsualHours): ReactElement {
  const format = useTimeFormat();
  const suggestPlan = useSuggestPlan();
  return (
    <RowGroup>
      <IconRow
        icon="sunny-outline"
        title="Usual first cigarette"
        value={formatTime(hours.startMinute, format)}
      />
      <IconRow
        icon="moon-outline"
        title="Usual last cigarette"
        value={formatTime(hours.endMinute, format)}
      />
      {usable && (
        <Button
          kind="plain"
          label="Use as smoking hours"
          onPress={() => suggestPlan(hours)}
        />
      )}
    </RowGroup>
  );
}
