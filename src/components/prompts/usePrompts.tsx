import {useAsk} from '../../contexts/PromptContext';
import {sequence, twoDigits} from '../../pace/numbers';
import {fromWallMinute, toWallMinute, type WallMinute} from '../../pace/time';
import {formatHour, type TimeFormat} from '../../text/times';
import {Words} from '../Words';
import {PromptButtons, type PromptButtonOptions} from './PromptButtons';
import {WheelForm, type WheelFormOptions} from './WheelForm';

interface Question extends PromptButtonOptions {
  message: string;
  confirmLabel: string;
}

export interface TimeOptions {
  initial: WallMinute;
  format: TimeFormat;
  note?: string;
  cancelLabel?: string;
  refuse?: (minute: WallMinute) => string | undefined;
}

/** The pickers resolve to null when they are cancelled. */
interface Prompts {
  confirm(title: string, question: Question): Promise<boolean>;
  pick<Name extends string>(
    title: string,
    options: WheelFormOptions<Name>,
  ): Promise<Record<Name, number> | null>;
  pickTime(title: string, options: TimeOptions): Promise<WallMinute | null>;
}

export function usePrompts(): Prompts {
  const ask = useAsk();

  const confirm: Prompts['confirm'] = (title, {message, ...buttons}) =>
    ask<true>(title, answer => (
      <>
        <Words centered color="muted">
          {message}
        </Words>
        <PromptButtons
          {...buttons}
          onConfirm={() => answer(true)}
          onCancel={() => answer(null)}
        />
      </>
    )).then(Boolean);

  const pick: Prompts['pick'] = (title, options) =>
    ask(title, answer => <WheelForm {...options} answer={answer} />);

  const pickTime: Prompts['pickTime'] = async (
    title,
    {initial, format, refuse, ...rest},
  ) => {
    const picked = await pick(title, {
      ...rest,
      wheels: {
        hour: {
          label: 'Hour',
          testID: 'picker-hour',
          choices: sequence(0, 23),
          word: hour => formatHour(hour, format),
        },
        minute: {
          label: 'Minute',
          testID: 'picker-minute',
          choices: sequence(0, 59),
          word: twoDigits,
        },
      },
      initial: fromWallMinute(initial),
      refuse: time => refuse?.(toWallMinute(time)),
    });
    return picked && toWallMinute(picked);
  };

  return {confirm, pick, pickTime};
}
