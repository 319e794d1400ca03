import type {ReactElement} from 'react';
import {Screen} from '../../components/Screen';
import {useAppSelector} from '../../store/hooks';
import {selectBaseline, selectDate} from '../../store/selectors';
import {formatDate} from '../../text/dates';
import {BaselinePill} from './BaselinePill';
import {ClockWarning} from './ClockWarning';
import {GuidedDay} from './GuidedDay';
import {RecordButtons} from './RecordButtons';
import {UnguidedDay} from './UnguidedDay';

export function Home(): ReactElement {
  const date = useAppSelector(selectDate);
  const baseline = useAppSelector(selectBaseline);
  return (
    <Screen
      title={formatDate(date, 'long')}
      accessory={<BaselinePill isOn={baseline !== null} />}
      footer={<RecordButtons />}>
      <ClockWarning />
      {baseline ? <UnguidedDay {...baseline} /> : <GuidedDay />}
    </Screen>
  );
}
