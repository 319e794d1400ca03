import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {metrics} from '../theme/tokens';
import {useScreenSize} from '../theme/useScreenSize';
import {RoundButton} from './RoundButton';
import {Spread} from './Spread';
import {Words} from './Words';

export interface ScreenHeaderProps {
  title: string;
  onBack?: () => void;
  accessory?: ReactNode;
}

export function ScreenHeader({
  title,
  onBack,
  accessory,
}: ScreenHeaderProps): ReactElement {
  const size = useScreenSize().isNarrow ? 20 : 24;
  return (
    <View style={styles.header}>
      {onBack && (
        <RoundButton icon="chevron-back" label="Back" onPress={onBack} />
      )}
      <Spread style={styles.line}>
        <Words role="heading" size={size} weight="bold" wraps>
          {title}
        </Words>
        {accessory}
      </Spread>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {flexDirection: 'row', alignItems: 'center', gap: metrics.gap},
  line: {flex: 1, minHeight: metrics.touch, columnGap: 6},
});
