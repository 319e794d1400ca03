import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Icon, type IconName} from '../components/Icon';
import {TabButton} from '../components/TabButton';
import {Words} from '../components/Words';
import type {TabRoutes} from '../screens/routes';
import {metrics, softShadow} from '../theme/tokens';
import {useColors} from '../theme/useColors';
import {useScreenSize} from '../theme/useScreenSize';

const ICONS: Record<keyof TabRoutes, {chosen: IconName; idle: IconName}> = {
  Home: {chosen: 'home', idle: 'home-outline'},
  Today: {chosen: 'list', idle: 'list-outline'},
  History: {chosen: 'bar-chart', idle: 'bar-chart-outline'},
  Settings: {chosen: 'settings', idle: 'settings-outline'},
};

export function TabBar({state, navigation}: BottomTabBarProps): ReactElement {
  const colors = useColors();
  const {isNarrow, margins} = useScreenSize();
  const bar = {
    backgroundColor: colors.tabBar,
    marginHorizontal: isNarrow ? 4 : 10,
    marginBottom: margins.bottom,
  };
  const disc = {backgroundColor: colors.card};

  return (
    <View role="tablist" style={[styles.bar, bar]}>
      {state.routes.map(({key, name}, index) => {
        const isChosen = index === state.index;
        const {chosen, idle} = ICONS[name as keyof TabRoutes];
        return (
          <TabButton
            key={key}
            label={name}
            isChosen={isChosen}
            onPress={() => navigation.navigate(name)}
            style={[styles.tab, !isNarrow && styles.equal]}>
            <View collapsable={false} style={[styles.disc, isChosen && disc]}>
              <Icon
                name={isChosen ? chosen : idle}
                color={isChosen ? 'accent' : 'text'}
                size={22}
              />
            </View>
            <Words
              size={12}
              weight="semibold"
              maxFontSizeMultiplier={metrics.tightFontScale}
              style={isNarrow && styles.tight}>
              {name}
            </Words>
          </TabButton>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderRadius: metrics.radius,
    boxShadow: softShadow,
  },
  tab: {flexGrow: 1, alignItems: 'center', paddingVertical: 6},
  equal: {minWidth: 72},
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 38,
    minHeight: 38,
    paddingHorizontal: 4,
    paddingVertical: 3,
    borderRadius: 30,
    overflow: 'hidden',
  },
  tight: {letterSpacing: -0.4},
});
