import type {ReactElement} from 'react';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {useColors} from '../theme/useColors';
import {Button} from './Button';
import {Notice} from './Notice';

interface Props {
  failed: boolean;
  retry: () => void;
}

/** Holds the place of records that are being read, or could not be. */
export function Pending({failed, retry}: Props): ReactElement {
  const {muted} = useColors();
  return failed ? (
    <Notice
      icon="alert-circle-outline"
      title="Couldn't read your records"
      detail="Nothing has been changed or lost.">
      <Button kind="filled" label="Retry" onPress={retry} />
    </Notice>
  ) : (
    <ActivityIndicator aria-label="Loading" color={muted} style={styles.wait} />
  );
}

const styles = StyleSheet.create({
  wait: {flexGrow: 1},
});
