import type {ReactElement} from 'react';
import {shallowEqual} from 'react-redux';
import {Chip} from '../../components/Chip';
import {Words} from '../../components/Words';
import {useAppSelector} from '../../store/hooks';
import {selectGuidance, selectTimeFormat} from '../../store/selectors';
import {wordAdvice} from '../../text/guidance';

export function Advice(): ReactElement {
  const {badge, line} = useAppSelector(
    state => wordAdvice(selectGuidance(state), selectTimeFormat(state)),
    shallowEqual,
  );
  return (
    <>
      {badge !== null && (
        <Chip testID="home-pace-badge" tone="neutral" label={badge} />
      )}
      <Words centered size={14} color="muted">
        {line}
      </Words>
    </>
  );
}
