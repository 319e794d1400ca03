import type {ReactElement} from 'react';
import {Notice} from '../../components/Notice';

export function EmptyPeriod(): ReactElement {
  return (
    <Notice
      icon="bar-chart-outline"
      title="No records for this period."
      detail="Each day that you record shows up here. Use the arrows to look at another period."
    />
  );
}
