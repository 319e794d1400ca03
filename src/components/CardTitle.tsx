import type {ReactElement} from 'react';
import {Words} from './Words';

export function CardTitle({children}: {children: string}): ReactElement {
  return (
    <Words role="heading" aria-level={2} weight="bold">
      {children}
    </Words>
  );
}
