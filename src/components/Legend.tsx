import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {ColorName} from '../theme/tokens';
import {Icon, type IconName} from './Icon';
import {Words} from './Words';

export interface LegendKey {
  icon: IconName;
  color: ColorName;
  label: string;
}

/** The key to a drawing. Pass `false` for a mark that the drawing lacks. */
export function Legend({keys}: {keys: (LegendKey | false)[]}): ReactElement {
  return (
    <View aria-hidden style={styles.legend}>
      {keys.map(
        key =>
          key && (
            <View key={key.label} style={styles.key}>
              <Icon name={key.icon} size={11} color={key.color} />
              <Words wraps size={12} color="muted">
                {key.label}
              </Words>
            </View>
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, columnGap: 9},
  key: {flexDirection: 'row', alignItems: 'center', gap: 3, flexShrink: 1},
});
