import { execFileSync } from 'node:child_process';
import { formatRoastAge, getRoastAgeDays } from './roastAge';

test.each(['00:00', '08:00', '22:00', '23:59'])(
  'a bag roasted on 1 March is 10 days old on 11 March at %s',
  time => {
    expect(getRoastAgeDays('2026-03-01', new Date(`2026-03-11T${time}`))).toBe(10);
  },
);

test.each([
  ['2026-03-11', 'Roast day'],
  ['2026-03-10', '1 day off roast'],
  ['2026-03-01', '10 days off roast'],
  ['2026-03-12', null],
  [null, null],
])('roast date %p reads %p on 11 March', (roastDate, expected) => {
  expect(formatRoastAge(roastDate, new Date(2026, 2, 11))).toBe(expected);
});

// Jest cannot change the time zone of its own process.
test.each(['America/Los_Angeles', 'Pacific/Kiritimati'])(
  'a roast date and its age are unchanged in %s',
  timeZone => {
    const script = `
    const { parseCalendarDate, toCalendarDate } = require('../values/dates');
    const { getRoastAgeDays } = require('./roastAge');
    console.log(JSON.stringify([
      toCalendarDate(parseCalendarDate('2026-03-01')),
      getRoastAgeDays('2026-03-01', new Date(2026, 2, 11)),
    ]));`;

    const output = execFileSync(process.execPath, ['--require', 'tsx/cjs', '--eval', script], {
      cwd: __dirname,
      env: { ...process.env, TZ: timeZone },
      encoding: 'utf8',
    });

    expect(JSON.parse(output)).toEqual(['2026-03-01', 10]);
  },
);
