import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {useScreenSize} from '../theme/useScreenSize';
import {Card} from './Card';
import {Icon, type IconName} from './Icon';
import {Words} from './Words';

interface Props {
  value: string;
  label: string;
  icon?: IconName;
  testID?: string;
}

export function Tile({value, label, icon, testID}: Props): ReactElement {
  const {isNarrow} = useScreenSize();
  return (
    <Card
      accessible
      role="group"
      aria-label={`${label}: ${value}`}
      testID={testID}
      style={styles.tile}>
      {icon && <Icon name={icon} />}
      <Words centered size={isNarrow ? 16 : 18} weight="bold">
        {value}
      </Words>
      <Words centered size={12} color="muted">
        {label}
      </Words>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 1,
    paddingHorizontal: 4,
    paddingVertical: 9,
  },
});
