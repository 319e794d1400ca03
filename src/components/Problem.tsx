import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Icon} from './Icon';
import {useAnnouncement} from './useAnnouncement';
import {Words} from './Words';

/** Why an input was refused. It stands beside that input. */
export function Problem({message}: {message: string}): ReactElement {
  useAnnouncement(message);

  return (
    <View role="alert" style={styles.problem}>
      <Icon name="alert-circle-outline" size={18} color="destructive" />
      <Words size={14} color="destructive" style={styles.message}>
        {message}
      </Words>
    </View>
  );
}

const styles = StyleSheet.create({
  problem: {flexDirection: 'row', gap: 6},
  message: {flex: 1},
});
