import type {ReactElement} from 'react';
import {Icon} from '../../components/Icon';
import {Words} from '../../components/Words';
import {useAppSelector, useTimeFormat} from '../../store/hooks';
import {selectGuidance} from '../../store/selectors';
import {formatCountdown} from '../../text/guidance';
import {formatInstant} from '../../text/times';
import {useScreenSize} from '../../theme/useScreenSize';
import {Ring} from './Ring';
import {RingFigure} from './RingFigure';

/** A closed state's title breaks into two lines at this many of its own size. */
const TITLE_EMS = 7;

export function GuidanceRing({compact}: {compact: boolean}): ReactElement {
  const guidance = useAppSelector(selectGuidance);
  const format = useTimeFormat();
  const {textScale} = useScreenSize();

  if (guidance.kind === 'next') {
    const time = formatInstant(guidance.at, format);
    const wait = formatCountdown(guidance.minutesLeft);
    return (
      <Ring
        compact={compact}
        filled={guidance.waited}
        label={`Next: ${time}, ${wait}`}>
        <RingFigure
          compact={compact}
          above="Next:"
          figure={time}
          below={wait}
        />
      </Ring>
    );
  }

  const isReached = guidance.kind === 'reached';
  const title = isReached ? 'Daily Target reached' : 'Outside smoking hours';
  const over = isReached && guidance.over > 0 && `${guidance.over} over`;
  const size = compact ? 16 : 24;
  const maxWidth = size * TITLE_EMS * textScale;
  return (
    <Ring
      compact={compact}
      filled={0}
      label={over ? `${title}, ${over}` : title}>
      <Icon
        name={isReached ? 'flag-outline' : 'moon-outline'}
        size={size + 4}
      />
      <Words
        centered
        size={size}
        weight="bold"
        color="accent"
        style={{maxWidth}}>
        {title}
      </Words>
      {over ? (
        <Words size={compact ? 14 : 18} weight="semibold">
          {over}
        </Words>
      ) : null}
    </Ring>
  );
}
