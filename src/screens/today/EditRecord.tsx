import {useEffect, useState, type ReactElement} from 'react';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Chip} from '../../components/Chip';
import {INTERVAL_CHIPS} from '../../components/chips';
import {HeroCard} from '../../components/HeroCard';
import {Screen} from '../../components/Screen';
import {Spread} from '../../components/Spread';
import {Words} from '../../components/Words';
import {useAppSelector, useTimeFormat} from '../../store/hooks';
import {selectDate, selectEntries} from '../../store/selectors';
import {formatDate} from '../../text/dates';
import {formatInterval} from '../../text/durations';
import {formatTime} from '../../text/times';
import type {StackProps} from '../routes';
import {useRecordEditing} from './useRecordEditing';

export function EditRecord({
  navigation,
  route,
}: StackProps<'EditRecord'>): ReactElement | null {
  const format = useTimeFormat();
  const date = useAppSelector(selectDate);
  const stored = useAppSelector(selectEntries).find(
    ({id}) => id === route.params.id,
  );
  const {changeTime, remove} = useRecordEditing();

  // The screen closes once its record is moved, deleted or no longer today's,
  // and shows it as it was while sliding away.
  const [entry] = useState(stored);
  const isDone = !stored || stored.minute !== entry?.minute;
  useEffect(() => {
    if (isDone && navigation.isFocused()) {
      navigation.goBack();
    }
  }, [isDone, navigation]);

  if (!entry) {
    return null;
  }
  return (
    <Screen
      title="Edit record"
      onBack={navigation.goBack}
      footer={
        <>
          <Button label="Change time" onPress={() => changeTime(entry)} />
          <Button
            destructive
            kind="plain"
            label="Delete record"
            onPress={() => remove(entry)}
          />
        </>
      }>
      <HeroCard
        caption="Smoked at"
        figure={formatTime(entry.minute, format)}
        detail={formatDate(date, 'spoken')}
      />
      <Card>
        <Spread>
          <Words wraps>
            {entry.interval === null
              ? 'The first of the day'
              : `${formatInterval(entry.interval)} after the one before`}
          </Words>
          {entry.badge && <Chip {...INTERVAL_CHIPS[entry.badge]} />}
        </Spread>
      </Card>
    </Screen>
  );
}
