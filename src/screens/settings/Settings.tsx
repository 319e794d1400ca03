import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {version} from '../../../package.json';
import {IconRow} from '../../components/IconRow';
import {LinkRow} from '../../components/LinkRow';
import {RowGroup} from '../../components/RowGroup';
import {Screen} from '../../components/Screen';
import {Words} from '../../components/Words';
import {timeFormatChosen} from '../../store/flagsSlice';
import {useAppDispatch, useAppSelector, useTimeFormat} from '../../store/hooks';
import {selectSettings} from '../../store/selectors';
import {formatHours} from '../../text/times';
import {useNavigate} from '../routes';
import {useBaselineSwitch} from '../useBaselineSwitch';
import {SwitchRow} from './SwitchRow';
import {useDeleteAll} from './useDeleteAll';

export function Settings(): ReactElement {
  const baseline = useBaselineSwitch();
  const deleteAll = useDeleteAll();
  const dispatch = useAppDispatch();
  const format = useTimeFormat();
  const navigate = useNavigate();
  const settings = useAppSelector(selectSettings);

  return (
    <Screen title="Settings">
      <RowGroup title="Pace">
        <LinkRow
          icon="flag-outline"
          title="Daily Target"
          value={String(settings.dailyTarget)}
          onPress={() => navigate('Setup')}
        />
        <LinkRow
          icon="sunny-outline"
          title="Smoking hours"
          value={formatHours(settings, format)}
          onPress={() => navigate('Setup')}
        />
        <SwitchRow
          icon="pulse"
          title="Baseline Mode"
          detail="Record without guidance"
          isOn={baseline.isOn}
          onChange={on => (on ? baseline.start() : baseline.stop())}
        />
        <LinkRow
          icon="analytics-outline"
          title="Baseline results"
          onPress={() => navigate('Baseline')}
        />
      </RowGroup>
      <RowGroup title="Your data">
        <IconRow
          icon="lock-closed-outline"
          title="On this phone only"
          detail="It is in no backup, so a new phone starts empty"
        />
        <LinkRow
          destructive
          icon="trash-outline"
          title="Delete all data"
          onPress={deleteAll}
        />
      </RowGroup>
      <RowGroup title="App">
        <SwitchRow
          icon="time-outline"
          title="24-hour times"
          isOn={format === '24h'}
          onChange={on => dispatch(timeFormatChosen(on ? '24h' : '12h'))}
        />
        <LinkRow
          icon="help-circle-outline"
          title="About pacing"
          onPress={() => navigate('About')}
        />
      </RowGroup>
      <Words centered size={12} color="muted" style={styles.imprint}>
        Lull {version} · No account, no ads, no network
      </Words>
    </Screen>
  );
}

const styles = StyleSheet.create({
  imprint: {marginTop: 6},
});
