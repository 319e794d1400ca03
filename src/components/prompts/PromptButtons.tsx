import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button} from '../Button';

export interface PromptButtonOptions {
  confirmLabel?: string;
  cancelLabel?: string;
  destructive?: boolean;
  /** Makes turning back the main button. */
  cancelFirst?: boolean;
}

interface Props extends PromptButtonOptions {
  onConfirm: () => void;
  onCancel: () => void;
}

export function PromptButtons({
  confirmLabel = 'Done',
  cancelLabel = 'Cancel',
  destructive,
  cancelFirst,
  onConfirm,
  onCancel,
}: Props): ReactElement {
  return (
    <View style={[styles.buttons, cancelFirst && styles.swapped]}>
      <Button
        testID="prompt-confirm"
        kind={cancelFirst ? 'plain' : 'filled'}
        destructive={destructive}
        label={confirmLabel}
        onPress={onConfirm}
      />
      <Button
        testID="prompt-cancel"
        kind={cancelFirst ? 'filled' : 'plain'}
        label={cancelLabel}
        onPress={onCancel}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: {marginTop: 4},
  swapped: {flexDirection: 'column-reverse'},
});
