import type {ReactElement} from 'react';
import {IconRow} from '../../components/IconRow';
import {RowGroup} from '../../components/RowGroup';
import {useAppSelector} from '../../store/hooks';
import {selectSettings} from '../../store/selectors';
import {wordSuggestion} from '../../text/baseline';

/** The suggested target beside the one in force. */
export function TargetVerdict({
  suggestion,
}: {
  suggestion: number | null;
}): ReactElement {
  const {dailyTarget} = useAppSelector(selectSettings);
  return (
    <RowGroup>
      <IconRow
        icon="flag-outline"
        {...wordSuggestion(suggestion, dailyTarget)}
      />
    </RowGroup>
  );
}
