import type {ReactElement} from 'react';
import {Button} from '../../components/Button';
import {useRecording} from './useRecording';

export function RecordButtons(): ReactElement {
  const {recordNow, recordAtAnotherTime} = useRecording();
  return (
    <>
      <Button
        repeatable
        icon="add"
        label="Record cigarette"
        onPress={recordNow}
      />
      <Button
        kind="plain"
        label="Record at another time"
        onPress={recordAtAnotherTime}
      />
    </>
  );
}
