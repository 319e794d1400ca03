import {seededRandom} from '../../../dev/seededRandom';
import {at} from '../../support/times';
import {
  baseline,
  days,
  hardWeek,
  sampleData,
  unreadableMonth,
} from './histories';

export const PHONES = [
  {width: 390, height: 844},
  {width: 320, height: 568},
];

const MORNING = ['07:10', '08:05', '09:20', '10:20', '11:05', '12:25', '13:32'];
const HASTY = [
  '07:05',
  '07:40',
  '08:10',
  '08:45',
  '09:20',
  '09:50',
  '10:30',
  '11:00',
];

const random = seededRandom(85);
const CROWDED = Array.from({length: 85}, () =>
  Math.floor(at('05:00') + random() * 19.5 * 3_600_000),
).sort((a, b) => a - b);

const fresh = lull => lull.open('14:12');
const after =
  (history, now = '14:12') =>
  lull =>
    lull.open(now, history);
const day =
  (...values) =>
  lull =>
    lull.openWith(...values);
const tap = name => lull => lull.tap(name);
const tab = name => lull => lull.tab(name);
const press = testID => lull => lull.id(testID).first().click();
const fill = values => lull => lull.fillSetup(values);

const setup = [fresh, tap('I am of legal')];
const usualDay = day('14:12', MORNING);
const crowdedDay = day('2027-01-08 00:40', CROWDED, 60);
const sample = after(sampleData('14:12'));
const december = [sample, tab('History'), tap('Previous month')];
const running = after(baseline('2027-01-04', [6, 18, 20, 4]), '20:12');
const complete = after(baseline('2027-01-02', [6, 18, 0, 20, 19, 4]), '20:12');
const twelveHours = [tab('Settings'), lull => lull.toggle('24-hour times')];
const openBaseline = tap(/^Baseline$/);

/** Every screen and state: the steps to it, then words that show it has arrived. */
const SCENES = {
  'age-gate': [fresh, 'Longer gaps'],
  'age-declined': [fresh, tap('I am not'), 'adults only'],
  setup: [setup, 'Set your pace'],
  'setup-time-picker': [setup, press('setup-start'), 'Smoking hours start'],
  'setup-target-picker': [setup, press('setup-target'), 'Done'],
  'setup-clash': [setup, fill({start: '20:00', end: '08:00'}), 'falls inside'],
  'setup-short': [setup, fill({end: '07:30'}), 'at least 60'],
  'setup-all-day': [setup, fill({end: '07:00'}), 'all 24 hours'],
  'setup-late-day-change': [
    setup,
    fill({'day-change': '23:30'}),
    'date before',
  ],
  'setup-prefilled': [sample, tap('Lower to'), 'instead of 16'],

  'home-before-hours': [day('06:20'), 'have not started'],
  'home-first-day': [day('14:12'), 'Smoked already today?'],
  'home-earlier-times': [
    day('14:12'),
    tap('Smoked already'),
    lull => lull.pickTime('08:00'),
    'Was there another?',
  ],
  home: [usualDay, 'min room'],
  'home-ahead': [day('11:10', HASTY), 'More than planned'],
  'home-wait-longer': [day('11:20', ['11:00']), 'wait longer'],
  'home-available': [day('15:00', MORNING), 'available now'],
  'home-reached': [day('14:12', MORNING, 5), '2 over'],
  'home-outside': [day('23:20', MORNING), 'Outside smoking hours'],
  'home-clock-warning': [day('12:00', MORNING), 'clock is earlier'],
  'home-recorded': [usualDay, tap('Record cigarette'), 'Undo'],
  'home-record-again': [
    usualDay,
    tap('Record cigarette'),
    tap('Record cigarette'),
    'Record again?',
  ],
  'home-time-refused': [
    usualDay,
    tap('another time'),
    lull => lull.pickTime('18:00'),
    'Pick a time between',
  ],
  'home-save-failed': [
    usualDay,
    lull => lull.failNextWrite(),
    tap('Record cigarette'),
    "Couldn't save",
  ],
  'home-12-hour': [day('11:10', HASTY), twelveHours, tab('Home'), 'PM'],
  'home-baseline': [running, 'Baseline day 4'],
  'home-step-down': [sample, 'A steady week'],
  'home-hard-week': [after(hardWeek), 'A harder week'],

  today: [usualDay, tab('Today'), 'first'],
  'today-empty': [day('06:20'), tab('Today'), 'No cigarettes'],
  'today-crowded': [crowdedDay, tab('Today'), 'first'],
  'today-baseline': [running, tab('Today'), 'first'],
  'today-12-hour': [usualDay, twelveHours, tab('Today'), 'first'],
  'edit-record': [usualDay, tab('Today'), press('record-row'), 'Smoked at'],
  'edit-record-12-hour': [
    usualDay,
    twelveHours,
    tab('Today'),
    tap('12:25 PM'),
    tap('Change time'),
    'Done',
  ],
  'edit-record-delete': [
    usualDay,
    tab('Today'),
    press('record-row'),
    tap('Delete record'),
    'Delete this record?',
  ],

  monthly: [december, 'than November'],
  'monthly-picker': [december, tap('December 2026'), 'Choose a month'],
  'monthly-one-record': [day('14:12', ['09:00']), tab('History'), 'Busiest'],
  'monthly-crowded': [crowdedDay, tab('History'), 'Busiest'],
  'monthly-empty': [day('14:12'), tab('History'), 'No records'],
  'history-read-failed': [
    after(unreadableMonth),
    tab('History'),
    "Couldn't read",
  ],
  yearly: [sample, tab('History'), tab('Yearly'), tap('Previous year'), 'July'],
  'past-day': [december, tap('Tuesday 22 December'), 'first'],
  'past-day-empty': [
    after(days('2027-01-04', [5, 0, 7])),
    tab('History'),
    tap('Tuesday 5 January'),
    'neither under nor over',
  ],

  'baseline-intro': [usualDay, openBaseline, 'Find your usual day'],
  'baseline-running': [running, openBaseline, 'Days so far'],
  'baseline-stop-early': [running, openBaseline, tap('Stop'), 'Keep going'],
  'baseline-too-short': [
    running,
    openBaseline,
    tap('Stop'),
    press('prompt-confirm'),
    'Record more days',
  ],
  'baseline-result': [complete, openBaseline, tap('Stop'), 'Use 19'],
  'baseline-earlier-results': [sample, openBaseline, 'Earlier results'],

  settings: [usualDay, tab('Settings'), 'On this phone only'],
  'settings-delete': [usualDay, tab('Settings'), tap('Delete all'), 'Continue'],
  'settings-delete-again': [
    usualDay,
    tab('Settings'),
    tap('Delete all'),
    press('prompt-confirm'),
    'Delete for good?',
  ],
  about: [usualDay, tab('Settings'), tap('About pacing'), 'A ceiling'],

  'database-unreadable': [
    fresh,
    lull => lull.replaceDatabase(Buffer.alloc(4096, 'not a database')),
    "Couldn't open",
  ],
  'database-newer': [
    after(past => past.database.run('PRAGMA user_version = 999')),
    'Update Lull',
  ],
};

export const scenes = Object.entries(SCENES).map(([name, script]) => ({
  name,
  async reach(lull) {
    const steps = script.flat();
    const arrived = steps.pop();
    for (const step of steps) {
      await step(lull);
    }
    await lull.text(arrived).first().waitFor();
  },
}));
