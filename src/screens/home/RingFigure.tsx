import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Words} from '../../components/Words';

interface Props {
  above: string;
  /** What follows a space, such as PM, is set smaller. */
  figure: string;
  below: string;
  compact?: boolean;
  testID?: string;
}

export function RingFigure({
  above,
  figure,
  below,
  compact = false,
  testID,
}: Props): ReactElement {
  const [large, small] = figure.split(' ');
  return (
    <>
      <Words size={compact ? 14 : 16} color="muted">
        {above}
      </Words>
      <View testID={testID} style={styles.figure}>
        <Words size={compact ? 28 : 52} weight="bold" color="accent">
          {large}
        </Words>
        {small !== undefined && (
          <Words size={compact ? 12 : 16} weight="bold" color="accent">
            {` ${small}`}
          </Words>
        )}
      </View>
      <Words size={compact ? 14 : 18} weight="semibold">
        {below}
      </Words>
    </>
  );
}

const styles = StyleSheet.create({
  figure: {flexDirection: 'row', alignItems: 'baseline'},
});
