import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {metrics, softShadow} from '../theme/tokens';
import {useColors} from '../theme/useColors';
import {Icon, type IconName} from './Icon';
import {Tappable} from './Tappable';
import {Words} from './Words';

interface Props {
  label: string;
  onPress: () => void;
  /** `main` is a screen's one large action; `plain` is words alone. */
  kind?: 'main' | 'filled' | 'tinted' | 'plain';
  icon?: IconName;
  destructive?: boolean;
  repeatable?: boolean;
  testID?: string;
}

export function Button({
  kind = 'main',
  icon,
  destructive = false,
  ...rest
}: Props): ReactElement {
  const colors = useColors();
  const tone = destructive ? 'destructive' : 'accent';
  const isSolid = kind === 'main' || kind === 'filled';
  const ink = isSolid ? 'onAccent' : tone;
  return (
    <Tappable
      {...rest}
      style={[
        styles.button,
        styles[kind],
        isSolid && {backgroundColor: colors[tone]},
        kind === 'tinted' && {backgroundColor: colors.tint},
      ]}>
      {icon && <Icon name={icon} size={24} color={ink} />}
      <Words
        centered
        size={kind === 'main' ? 18 : 16}
        weight={kind === 'plain' ? 'semibold' : 'bold'}
        color={ink}
        wraps>
        {rest.label}
      </Words>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    minHeight: metrics.touch,
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: metrics.radius,
  },
  main: {minHeight: 58, boxShadow: softShadow},
  filled: {minHeight: 50},
  tinted: {flexGrow: 1},
  plain: {paddingHorizontal: 6},
});
