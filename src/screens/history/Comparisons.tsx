import type {ReactElement} from 'react';
import {Card} from '../../components/Card';
import {CardTitle} from '../../components/CardTitle';
import type {IconName} from '../../components/Icon';
import {IconRow} from '../../components/IconRow';
import {Words} from '../../components/Words';
import {FULL_DAYS_NEEDED} from '../../pace/baseline';
import {shiftMonth} from '../../pace/calendar';
import type {MonthReport} from '../../store/historyReads';
import {formatMonth} from '../../text/dates';
import {wordChange} from '../../text/history';

function iconFor(change: number): IconName {
  if (change === 0) {
    return 'reorder-two-outline';
  }
  return change < 0 ? 'trending-down-outline' : 'trending-up-outline';
}

export function Comparisons({
  report,
}: {
  report: MonthReport;
}): ReactElement | null {
  const previous = formatMonth(shiftMonth(report.month, -1), 'name');
  const rows = [
    {change: report.againstPrevious, reference: previous},
    {change: report.againstBaseline, reference: 'your Baseline'},
  ].flatMap(({change, reference}) =>
    change === null
      ? []
      : {icon: iconFor(change), title: wordChange(change, reference)},
  );
  if (rows.length === 0) {
    return null;
  }

  return (
    <Card>
      <CardTitle>How this month compares</CardTitle>
      {rows.map(row => (
        <IconRow key={row.title} {...row} />
      ))}
      <Words size={12} color="muted">
        Counts only finished days that hold records, so a forgotten day never
        looks like progress.
        {report.againstBaseline !== null &&
          ` The Baseline is your first with ${FULL_DAYS_NEEDED} full days or more.`}
      </Words>
    </Card>
  );
}
