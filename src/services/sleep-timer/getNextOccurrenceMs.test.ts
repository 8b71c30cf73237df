import { execFileSync } from 'node:child_process';

/** Runs in a child process, because a Jest worker cannot change its time zone. */
function getNextOccurrenceInBerlin(time: string, nowIso: string) {
  const [hour, minute] = time.split(':').map(Number);
  const modulePath = JSON.stringify(require.resolve('./getNextOccurrenceMs'));
  const call = `getNextOccurrenceMs({ hour: ${hour}, minute: ${minute} }, ${Date.parse(nowIso)})`;
  const output = execFileSync(
    process.execPath,
    ['--require', 'tsx/cjs', '--print', `String(require(${modulePath}).${call})`],
    { env: { ...process.env, TZ: 'Europe/Berlin' }, encoding: 'utf8' },
  );
  return new Date(Number(output));
}

describe('getNextOccurrenceMs', () => {
  it.each([
    ['a later time today', '23:15', '2027-01-10T22:00+01:00', '2027-01-10T23:15+01:00'],
    ['a past time', '06:30', '2027-12-31T22:00+01:00', '2028-01-01T06:30+01:00'],
    ['the current time', '22:00', '2027-01-10T22:00+01:00', '2027-01-11T22:00+01:00'],
    ['a time after a forward change', '07:00', '2027-03-27T23:00+01:00', '2027-03-28T07:00+02:00'],
    ['a skipped time', '02:30', '2027-03-27T23:00+01:00', '2027-03-28T03:30+02:00'],
    ['a time after a backward change', '07:00', '2027-10-30T23:00+02:00', '2027-10-31T07:00+01:00'],
    ['a repeated time', '02:30', '2027-10-30T23:00+02:00', '2027-10-31T02:30+02:00'],
    ['a time that passed once', '02:30', '2027-10-31T02:45+02:00', '2027-10-31T02:30+01:00'],
    ['a time that passed twice', '02:30', '2027-10-31T02:45+01:00', '2027-11-01T02:30+01:00'],
  ])('for %s (%s at %s) returns %s', (_description, time, nowIso, expectedIso) => {
    expect(getNextOccurrenceInBerlin(time, nowIso)).toEqual(new Date(expectedIso));
  });
});
