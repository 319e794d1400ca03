import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Meter, type MeterColors} from '../../components/Meter';
import {Words} from '../../components/Words';
import {useScreenSize} from '../../theme/useScreenSize';

interface Props {
  label: string;
  percent: number;
  colors: MeterColors;
}

/** Both ends are this wide in both rows, so that the bars line up. */
const END_WIDTH = 44;

export function ProgressRow({label, percent, colors}: Props): ReactElement {
  const end = {minWidth: END_WIDTH * useScreenSize().textScale};
  return (
    <View accessible style={styles.row}>
      <Words size={14} color="muted" style={end}>
        {label}
      </Words>
      <Meter value={percent} outOf={100} colors={colors} />
      <Words size={14} weight="bold" style={[styles.percent, end]}>
        {percent} %
      </Words>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: 8},
  percent: {textAlign: 'right'},
});
