import {useCallback, type ReactElement} from 'react';
import {Notice} from '../../components/Notice';
import {RecordRow} from '../../components/RecordRow';
import {Screen} from '../../components/Screen';
import {Words} from '../../components/Words';
import {useAppSelector, useTimeFormat} from '../../store/hooks';
import {selectEntries, selectPace} from '../../store/selectors';
import {wordDayTotal} from '../../text/records';
import {useNavigate} from '../routes';
import {YourDay} from './YourDay';

export function Today(): ReactElement {
  const navigate = useNavigate();
  const entries = useAppSelector(selectEntries);
  const pace = useAppSelector(selectPace);
  const format = useTimeFormat();
  const edit = useCallback(
    (id: number) => navigate('EditRecord', {id}),
    [navigate],
  );

  return (
    <Screen
      title="Today"
      accessory={
        <Words wraps size={14} color="muted">
          {wordDayTotal(entries.length, pace)}
        </Words>
      }>
      <YourDay />
      {entries.map(entry => (
        <RecordRow key={entry.id} {...entry} format={format} onOpen={edit} />
      ))}
      {entries.length === 0 && (
        <Notice
          icon="leaf-outline"
          title="No cigarettes recorded today."
          detail="Any that you record on Home are listed here, with the gaps between them."
        />
      )}
    </Screen>
  );
}
