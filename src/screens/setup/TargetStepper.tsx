import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Caption} from '../../components/Caption';
import {Card} from '../../components/Card';
import {usePrompts} from '../../components/prompts/usePrompts';
import {Problem} from '../../components/Problem';
import {RoundButton} from '../../components/RoundButton';
import {Tappable} from '../../components/Tappable';
import {Words} from '../../components/Words';
import {sequence} from '../../pace/numbers';
import {MAX_TARGET, MIN_TARGET} from '../../pace/plan';
import {plural} from '../../text/figures';

interface Props {
  value: number;
  /** The target in force, if there is one. */
  saved?: number;
  error?: string;
  onChange: (value: number) => void;
}

export function TargetStepper({
  value,
  saved = value,
  error,
  onChange,
}: Props): ReactElement {
  const prompts = usePrompts();

  const pick = async (): Promise<void> => {
    const picked = await prompts.pick('Daily Target', {
      initial: {target: value},
      wheels: {
        target: {
          label: 'Cigarettes a day',
          testID: 'picker-target',
          choices: sequence(MIN_TARGET, MAX_TARGET),
          word: String,
        },
      },
    });
    if (picked) {
      onChange(picked.target);
    }
  };

  return (
    <Card>
      <Caption centered>Daily Target</Caption>
      <View style={styles.stepper}>
        <RoundButton
          repeatable
          icon="remove"
          ground="tint"
          label="One fewer"
          disabled={value <= MIN_TARGET}
          onPress={() => onChange(value - 1)}
        />
        <Tappable
          testID="setup-target"
          label={`Daily Target, ${value}`}
          onPress={pick}
          style={styles.value}>
          <Words centered size={52} weight="bold" color="accent">
            {value}
          </Words>
        </Tappable>
        <RoundButton
          repeatable
          icon="add"
          ground="tint"
          label="One more"
          disabled={value >= MAX_TARGET}
          onPress={() => onChange(value + 1)}
        />
      </View>
      <Words centered size={14} color="muted">
        {plural(value, 'cigarette')} a day
        {saved !== value && `, instead of ${saved}`}
      </Words>
      {error !== undefined && <Problem message={error} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 12,
    marginVertical: 6,
  },
  value: {minWidth: 128},
});
