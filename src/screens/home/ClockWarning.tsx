import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Card} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {Words} from '../../components/Words';
import {useAppSelector} from '../../store/hooks';
import {selectClockWarning} from '../../store/selectors';

export function ClockWarning(): ReactElement | null {
  if (!useAppSelector(selectClockWarning)) {
    return null;
  }
  return (
    <Card role="alert" ground="cautionChip" style={styles.warning}>
      <Icon name="warning-outline" color="caution" />
      <Words size={14} color="caution" style={styles.words}>
        Your phone's clock is earlier than a record. Check its date and time.
        Records still save.
      </Words>
    </Card>
  );
}

const styles = StyleSheet.create({
  warning: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: 8,
  },
  words: {flex: 1},
});
