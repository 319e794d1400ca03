import type {ReactElement} from 'react';
import {Notice} from '../../components/Notice';
import {Pending} from '../../components/Pending';
import {RecordRow} from '../../components/RecordRow';
import {Screen} from '../../components/Screen';
import {Words} from '../../components/Words';
import {yearOf} from '../../pace/calendar';
import {readDay} from '../../store/historyReads';
import {useTimeFormat} from '../../store/hooks';
import {useReading} from '../../store/useReading';
import {formatDate} from '../../text/dates';
import {wordDayTotal} from '../../text/records';
import type {StackProps} from '../routes';

/** One day's records, read-only. */
export function Day({navigation, route}: StackProps<'Day'>): ReactElement {
  const {date} = route.params;
  const format = useTimeFormat();
  const {data: day, ...reading} = useReading(readDay, date);

  return (
    <Screen
      title={formatDate(date, 'long')}
      accessory={
        <Words size={14} color="muted">
          {yearOf(date)}
        </Words>
      }
      onBack={navigation.goBack}>
      {!day && <Pending {...reading} />}
      {day?.entries.length === 0 && (
        <Notice
          icon="leaf-outline"
          title="Nothing recorded"
          detail="This day counts as neither under nor over your target."
        />
      )}
      {day && day.entries.length > 0 && (
        <Words size={14} color="muted">
          {wordDayTotal(day.entries.length, day.pace)}
        </Words>
      )}
      {day?.entries.map(entry => (
        <RecordRow key={entry.id} {...entry} format={format} />
      ))}
    </Screen>
  );
}
