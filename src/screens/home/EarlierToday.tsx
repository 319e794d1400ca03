import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Tappable} from '../../components/Tappable';
import {Words} from '../../components/Words';
import {useAppSelector} from '../../store/hooks';
import {selectHasEverRecorded} from '../../store/selectors';
import {metrics} from '../../theme/tokens';
import {useRecording} from './useRecording';

/** Someone who installs Lull mid-day has already smoked. */
export function EarlierToday(): ReactElement | null {
  const {recordEarlierOnes} = useRecording();
  if (useAppSelector(selectHasEverRecorded)) {
    return null;
  }
  return (
    <Tappable
      label="Smoked already today? Add earlier times"
      onPress={recordEarlierOnes}
      style={styles.line}>
      <Words centered size={14} color="muted">
        Smoked already today?{' '}
        <Words size={14} weight="bold" color="accent">
          Add earlier times
        </Words>
      </Words>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  line: {minHeight: metrics.touch, maxWidth: '100%', justifyContent: 'center'},
});
