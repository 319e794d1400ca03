import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {IconRowProps} from '../../components/IconRow';
import {LinkRow} from '../../components/LinkRow';
import {Problem} from '../../components/Problem';
import {usePrompts} from '../../components/prompts/usePrompts';
import {Words} from '../../components/Words';
import type {WallMinute} from '../../pace/time';
import {useTimeFormat} from '../../store/hooks';
import {formatTime} from '../../text/times';

interface Props extends Omit<IconRowProps, 'value'> {
  testID: string;
  /** The title of its picker. */
  question: string;
  value: WallMinute;
  onChange: (value: WallMinute) => void;
  note?: string | false;
  error?: string;
  /** Shown with the error, to mend it in one tap. */
  remedy?: ReactNode;
}

export function TimeField({
  question,
  value,
  onChange,
  note,
  error,
  remedy,
  ...row
}: Props): ReactElement {
  const format = useTimeFormat();
  const prompts = usePrompts();

  const pick = async (): Promise<void> => {
    const minute = await prompts.pickTime(question, {initial: value, format});
    if (minute !== null) {
      onChange(minute);
    }
  };

  return (
    <>
      <LinkRow {...row} value={formatTime(value, format)} onPress={pick} />
      {note && error === undefined ? (
        <Words size={14} color="muted" style={styles.below}>
          {note}
        </Words>
      ) : null}
      {error !== undefined && (
        <View style={styles.below}>
          <Problem message={error} />
          {remedy}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  below: {gap: 8, paddingBottom: 12},
});
