import {Picker} from '@react-native-picker/picker';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {fonts, metrics} from '../../theme/tokens';
import {useColors} from '../../theme/useColors';
import {Caption} from '../Caption';

export interface WheelSpec {
  label: string;
  testID: string;
  choices: number[];
  word: (choice: number) => string;
}

interface Props extends WheelSpec {
  value: number;
  onChange: (value: number) => void;
}

const TEXT_SIZE = 20;

/** A wheel on iOS, and a drop-down list on Android. */
export function Wheel({
  label,
  testID,
  choices,
  word,
  value,
  onChange,
}: Props): ReactElement {
  const {text, tint} = useColors();
  // iOS takes its text from itemStyle, Android from each item's own style.
  const ink = {color: text, fontFamily: fonts.bold, fontSize: TEXT_SIZE};
  return (
    <View style={styles.wheel}>
      <Caption centered>{label}</Caption>
      <View style={[styles.well, {backgroundColor: tint}]}>
        <Picker
          testID={testID}
          accessibilityLabel={label}
          mode="dropdown"
          dropdownIconColor={text}
          style={[styles.picker, ink, {backgroundColor: tint}]}
          itemStyle={ink}
          selectedValue={value}
          onValueChange={choice => onChange(Number(choice))}>
          {choices.map(choice => (
            <Picker.Item
              key={choice}
              value={choice}
              label={word(choice)}
              style={ink}
            />
          ))}
        </Picker>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  wheel: {flex: 1, gap: 6},
  well: {
    borderRadius: metrics.radius,
    overflow: 'hidden',
  },
  picker: {
    minHeight: 56,
    borderRadius: metrics.radius,
    borderWidth: 0,
    textAlign: 'center',
  },
});
