import type {ReactElement} from 'react';
import {Screen} from '../../components/Screen';
import {useAppSelector} from '../../store/hooks';
import {selectBaseline, selectDate} from '../../store/selectors';
import {formatDate} from '../../text/dates';
import {BaselineDay} from './BaselineDay';
import {BaselinePill} from './BaselinePill';
import {ClockWarning} from './ClockWarning';
import {GuidedDay} from './GuidedDay';
import {RecordButtons} from './RecordButtons';

export function Home(): ReactElement {
  const date = useAppSelector(selectDate);
  const baseline = useAppSelector(selectBaseline);
  return (
    <Screen
      title={formatDate(date, 'long')}
      accessory={<BaselinePill isOn={baseline !== null} />}
      footer={<RecordButtons />}>
      <ClockWarning />
      {baseline ? <BaselineDay {...baseline} /> : <GuidedDay />}
    </Screen>
  );
}
