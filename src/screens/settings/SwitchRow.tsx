import type {ReactElement} from 'react';
import {Animated, StyleSheet, View} from 'react-native';
import {IconRow, type IconRowProps} from '../../components/IconRow';
import {Tappable} from '../../components/Tappable';
import {useEased} from '../../components/useEased';
import {metrics} from '../../theme/tokens';
import {useColors} from '../../theme/useColors';

interface Props extends IconRowProps {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

const TRAVEL = 20;

/** The whole row is the switch, and it moves only when `isOn` does. */
export function SwitchRow({isOn, onChange, ...row}: Props): ReactElement {
  const colors = useColors();
  const track = {backgroundColor: isOn ? colors.accent : colors.toggleOff};
  const knob = {
    backgroundColor: isOn ? colors.onAccent : colors.onHero,
    transform: [{translateX: useEased(isOn ? TRAVEL : 0)}],
  };
  return (
    <Tappable
      role="switch"
      aria-checked={isOn}
      label={row.title}
      accessibilityHint={row.detail}
      onPress={() => onChange(!isOn)}>
      <IconRow
        {...row}
        trailing={
          <View style={[styles.track, track]}>
            <Animated.View style={[styles.knob, knob]} />
          </View>
        }
      />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  track: {width: 48, padding: 3, borderRadius: metrics.pillRadius},
  knob: {width: 22, height: 22, borderRadius: 11},
});
