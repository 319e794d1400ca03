import {useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Answer} from '../../contexts/PromptContext';
import {metrics} from '../../theme/tokens';
import {Problem} from '../Problem';
import {Words} from '../Words';
import {PromptButtons} from './PromptButtons';
import {Wheel, type WheelSpec} from './Wheel';

export interface WheelFormOptions<Name extends string> {
  wheels: Record<Name, WheelSpec>;
  initial: Record<Name, number>;
  note?: string;
  cancelLabel?: string;
  /** Says why the values can't be taken, which keeps the dialog open. */
  refuse?: (values: Record<Name, number>) => string | undefined;
}

export function WheelForm<Name extends string>({
  wheels,
  initial,
  note,
  cancelLabel,
  refuse,
  answer,
}: WheelFormOptions<Name> & {
  answer: Answer<Record<Name, number>>;
}): ReactElement {
  const [values, setValues] = useState(initial);
  const [problem, setProblem] = useState<string>();

  const change = (name: Name, value: number): void => {
    setValues(current => ({...current, [name]: value}));
    setProblem(undefined);
  };

  const confirm = (): void => {
    const refusal = refuse?.(values);
    setProblem(refusal);
    if (refusal === undefined) {
      answer(values);
    }
  };

  return (
    <>
      {note !== undefined && (
        <Words centered size={14} color="muted">
          {note}
        </Words>
      )}
      <View style={styles.wheels}>
        {(Object.keys(wheels) as Name[]).map(name => (
          <Wheel
            key={name}
            {...wheels[name]}
            value={values[name]}
            onChange={value => change(name, value)}
          />
        ))}
      </View>
      {problem !== undefined && <Problem message={problem} />}
      <PromptButtons
        cancelLabel={cancelLabel}
        onConfirm={confirm}
        onCancel={() => answer(null)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  wheels: {flexDirection: 'row', gap: metrics.gap},
});
