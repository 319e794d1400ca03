import type {ChipProps} from '../../components/Chip';
import {INTERVAL_CHIPS, PROGRESS_CHIPS} from '../../components/chips';
import type {IconName} from '../../components/Icon';
import {FULL_DAYS_NEEDED} from '../../pace/baseline';
import type {PacedDay} from '../../pace/day';
import {workedExample} from '../../pace/example';
import {stepDownFrom} from '../../pace/offer';
import {windowMinutes} from '../../pace/plan';
import {ON_PACE_POINTS} from '../../pace/progress';
import type {Plan} from '../../pace/types';
import {formatBaseInterval, formatMinutes} from '../../text/durations';
import {counted} from '../../text/figures';
import {PROGRESS_CAPTIONS} from '../../text/guidance';
import {
  formatHours,
  formatInstant,
  formatTime,
  type TimeFormat,
} from '../../text/times';

export interface Topic {
  icon: IconName;
  title: string;
  paragraphs: string[];
  /** The formula, with the user's own numbers in it. */
  sum?: string;
  signs?: {chip: ChipProps; meaning: string}[];
}

export function topicsFor(day: PacedDay, format: TimeFormat): Topic[] {
  return [
    baseIntervalTopic(day.plan, format),
    nextTimeTopic(day, format),
    ...SIGNS,
    yourDayTopic(day.plan, format),
    steppingDownTopic(day.plan),
    ...BACKGROUND,
  ];
}

function baseIntervalTopic(plan: Plan, format: TimeFormat): Topic {
  return {
    icon: 'repeat-outline',
    title: 'Base Interval',
    paragraphs: [
      `Your smoking hours (${formatHours(plan, format)}) divided by your Daily Target. It is the gap between cigarettes on a perfectly even day.`,
    ],
    sum: `${formatMinutes(windowMinutes(plan))} ÷ ${plan.dailyTarget} = ${formatBaseInterval(plan)}`,
  };
}

function nextTimeTopic(day: PacedDay, format: TimeFormat): Topic {
  const topic: Topic = {
    icon: 'timer-outline',
    title: 'Target Interval and Next Time',
    paragraphs: [
      'After each record, Lull divides the time left in your hours by the cigarettes left in your target. That gap is the Target Interval, and it ends at the Next Time. Waiting longer is always fine.',
    ],
  };
  const example = workedExample(day);
  if (example) {
    const left = formatMinutes(example.minutesLeft);
    topic.paragraphs.push(
      `Say your first is at ${formatInstant(example.first, format)}. That leaves ${left} for ${counted(example.remaining, 'cigarette')}, so the Next Time is ${formatInstant(example.next, format)}.`,
    );
    topic.sum = `${left} ÷ ${example.remaining} = ${formatMinutes(example.targetInterval)}`;
  }
  return topic;
}

const SIGNS: Topic[] = [
  {
    icon: 'pricetag-outline',
    title: 'Pace Badge',
    paragraphs: ['The Target Interval minus the Base Interval.'],
    signs: [
      {
        chip: {label: '+ min room', tone: 'tinted'},
        meaning:
          'Fewer cigarettes are left for the time that is left, so the gaps need to be longer. It is room between cigarettes, not room for another.',
      },
      {
        chip: {label: '− min wait longer', tone: 'tinted'},
        meaning:
          'Your target would allow shorter gaps. There is no need to catch up: you can wait a full Base Interval.',
      },
      {
        chip: {label: 'On pace', tone: 'tinted'},
        meaning: 'The two are less than a minute apart.',
      },
    ],
  },
  {
    icon: 'speedometer-outline',
    title: 'Progress Pace',
    paragraphs: [
      'Day is how much of your smoking hours has passed. Target is how much of your Daily Target you have smoked.',
    ],
    signs: [
      {
        chip: PROGRESS_CHIPS.onPace,
        meaning: `The two are within ${ON_PACE_POINTS} points of each other.`,
      },
      {
        chip: PROGRESS_CHIPS.behind,
        meaning: `${PROGRESS_CAPTIONS.behind} so far. There is nothing to make up.`,
      },
      {
        chip: PROGRESS_CHIPS.ahead,
        meaning:
          'Ahead by your latest cigarette alone. Following the guide can do that, and it evens out as you wait.',
      },
      {
        chip: PROGRESS_CHIPS.overPlan,
        meaning: `${PROGRESS_CAPTIONS.overPlan} so far. The Next Time already allows for it.`,
      },
    ],
  },
  {
    icon: 'list-outline',
    title: 'Base Interval Badge',
    paragraphs: ['On Today, each gap is set against your Base Interval.'],
    signs: [
      {chip: INTERVAL_CHIPS.longer, meaning: 'More than a minute longer.'},
      {
        chip: {...INTERVAL_CHIPS.equal, tone: 'tinted'},
        meaning: 'Within a minute of it.',
      },
      {chip: INTERVAL_CHIPS.shorter, meaning: 'More than a minute shorter.'},
    ],
  },
];

function yourDayTopic(plan: Plan, format: TimeFormat): Topic {
  return {
    icon: 'moon-outline',
    title: 'When a day ends',
    paragraphs: [
      `Your count starts again at ${formatTime(plan.dayChangeMinute, format)}. A cigarette before then belongs to the day before.`,
      '“Daily Target reached” and “Outside smoking hours” both mean that there is no Next Time until the next day. You can always record, so that your count stays true.',
    ],
  };
}

function steppingDownTopic(plan: Plan): Topic {
  const lower = stepDownFrom(plan.dailyTarget);
  return {
    icon: 'trending-down-outline',
    title: 'Stepping down',
    paragraphs: [
      'Lull looks at your last seven finished days, when all had your current target, none was a baseline day, and at least five hold records.',
      'If at most one was over and their average is within the target, Home offers a step down: a tenth of your target, and at least one cigarette.',
      'If five or more were over, it offers a Baseline, or your previous target if that was higher.',
      '“Not now” hides an offer for seven days. Your target never changes by itself.',
    ],
    sum:
      lower === null
        ? undefined
        : `Your next step: ${plan.dailyTarget} → ${lower} a day`,
  };
}

const BACKGROUND: Topic[] = [
  {
    icon: 'pulse',
    title: 'Baseline Mode',
    paragraphs: [
      `Guidance pauses while you record as you normally smoke. After ${FULL_DAYS_NEEDED} full days, their average is offered as your Daily Target. The first day, the last day and days with nothing recorded are left out.`,
    ],
  },
  {
    icon: 'bar-chart-outline',
    title: 'Daily Average',
    paragraphs: [
      "A period's total divided by its days so far, counted from your first-ever record. Today and days with nothing recorded are included. The comparisons in Monthly leave those days out.",
    ],
  },
  {
    icon: 'lock-closed-outline',
    title: 'Where your data lives',
    paragraphs: [
      'On this phone only. Lull has no account, uses no network and is left out of backups. A new phone starts empty, and removing Lull removes your records.',
    ],
  },
];
