import type {ReactElement} from 'react';
import {HeroCard} from '../../components/HeroCard';
import {IconRow} from '../../components/IconRow';
import {RowGroup} from '../../components/RowGroup';
import {FULL_DAYS_NEEDED} from '../../pace/baseline';

export function BaselineIntro(): ReactElement {
  return (
    <>
      <HeroCard
        caption="Baseline Mode"
        headline="Find your usual day"
        detail="A few days without guidance show how much you smoke, and when."
      />
      <RowGroup>
        <IconRow
          icon="eye-off-outline"
          title="Guidance pauses"
          detail="Smoke as you normally do and record each one"
        />
        <IconRow
          icon="calendar-outline"
          title={`Give it ${FULL_DAYS_NEEDED} full days or more`}
          detail="The days that you start and stop on don't count"
        />
        <IconRow
          icon="flag-outline"
          title="Get a target that fits"
          detail="Or see whether a lower count has stuck"
        />
      </RowGroup>
    </>
  );
}
