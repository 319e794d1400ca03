import type {ReactElement} from 'react';
import {Button} from '../../components/Button';
import type {BaselineReport} from '../../store/baselineReads';
import {useBaselineSwitch} from '../useBaselineSwitch';
import {useSuggestPlan} from '../useSuggestPlan';

interface Props {
  shown: BaselineReport | null;
  onStarted: () => void;
}

export function BaselineActions({shown, onStarted}: Props): ReactElement {
  const {isOn, start, stop} = useBaselineSwitch();
  const suggestPlan = useSuggestPlan();
  const dailyTarget = shown?.suggestion ?? null;

  if (shown?.isRunning) {
    return <Button label="Stop Baseline" onPress={stop} />;
  }
  return (
    <>
      {dailyTarget !== null && (
        <Button
          label={`Use ${dailyTarget} as Daily Target`}
          onPress={() => suggestPlan({dailyTarget})}
        />
      )}
      {!isOn && (
        <Button
          kind={dailyTarget === null ? 'main' : 'plain'}
          label={shown ? 'Start a new Baseline' : 'Start Baseline'}
          onPress={() => start(onStarted)}
        />
      )}
    </>
  );
}
