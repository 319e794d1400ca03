import {recordAt} from '../support/samples';

const baselineRecord = (id, time) => recordAt(time, {id, isBaseline: true});

const BY_DAY = {dailyTarget: 16, startMinute: 420, endMinute: 1380};
const BY_NIGHT = {dailyTarget: 10, startMinute: 1080, endMinute: 240};

/** What the app must read from each frozen database, by format version. */
export const DATABASES = {
  1: {
    settings: {
      ...BY_NIGHT,
      dayChangeMinute: 300,
      ageConfirmed: true,
      baselineActive: true,
      activeBaselineId: 2,
      createdAt: '2027-10-24T06:00:00+02:00',
    },
    records: [
      recordAt('2027-10-24T08:00:00+02:00', {
        id: 4,
        createdAt: '2027-10-24T11:10:00+02:00',
        updatedAt: '2027-10-24T11:10:00+02:00',
      }),
      recordAt('2027-10-24T09:15:00+02:00', {
        id: 1,
        createdAt: '2027-10-24T09:00:00+02:00',
        updatedAt: '2027-10-24T11:05:00+02:00',
      }),
      recordAt('2027-10-24T11:00:42+02:00', {id: 3}),
      baselineRecord(5, '2027-10-26T08:00:00+02:00'),
      baselineRecord(6, '2027-10-26T08:45:00+02:00'),
      baselineRecord(7, '2027-10-26T10:00:00+02:00'),
      baselineRecord(8, '2027-10-27T09:00:00+02:00'),
      baselineRecord(9, '2027-10-29T09:00:00+02:00'),
      baselineRecord(10, '2027-10-29T09:50:00+02:00'),
      baselineRecord(11, '2027-10-29T12:01:00+02:00'),
      recordAt('2027-10-31T02:40:00+02:00', {
        id: 12,
        logicalDate: '2027-10-30',
      }),
      recordAt('2027-10-31T02:10:00+01:00', {
        id: 13,
        logicalDate: '2027-10-30',
      }),
      baselineRecord(14, '2027-11-01T23:30:00-02:30'),
    ],
    targets: [
      {logicalDate: '2027-10-24', ...BY_DAY, baselineDay: false},
      {logicalDate: '2027-10-25', ...BY_DAY, baselineDay: true},
      {logicalDate: '2027-10-26', ...BY_DAY, baselineDay: true},
      {logicalDate: '2027-10-27', ...BY_DAY, baselineDay: true},
      {logicalDate: '2027-10-29', ...BY_DAY, baselineDay: true},
      {logicalDate: '2027-10-30', ...BY_NIGHT, baselineDay: false},
      {logicalDate: '2027-11-01', ...BY_NIGHT, baselineDay: true},
    ],
    baselines: [
      {
        id: 1,
        startDate: '2027-10-25',
        endDate: '2027-10-30',
        avgPerDay: 7 / 3,
        meanIntervalMin: 75.25,
        medianIntervalMin: 62.5,
      },
      {
        id: 2,
        startDate: '2027-11-01',
        endDate: null,
        avgPerDay: null,
        meanIntervalMin: null,
        medianIntervalMin: null,
      },
    ],
  },
};

/** The same for the flags, by redux-persist's version. */
export const FLAGS = {
  1: {
    ageConfirmed: true,
    setupDraft: {
      dailyTarget: 9,
      startMinute: 1110,
      endMinute: 180,
      dayChangeMinute: 300,
    },
    timeFormat: '12h',
    offerPutOffOn: '2027-11-01',
  },
};
