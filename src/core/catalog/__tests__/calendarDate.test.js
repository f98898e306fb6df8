import {execFileSync} from 'node:child_process';
import {transformFileSync} from '@babel/core';

/** A Jest worker cannot change its own time zone, so the module runs in a child process. */
function formatInTimeZone(isoDate, timeZone) {
    const {code} = transformFileSync(require.resolve('../calendarDate'));
    const script = `${code}\nprocess.stdout.write(exports.formatCalendarDate('${isoDate}'));`;

    return execFileSync(process.execPath, ['--eval', script], {env: {TZ: timeZone}, encoding: 'utf8'});
}

describe('formatCalendarDate', () => {
    it.each(['Pacific/Honolulu', 'UTC', 'Pacific/Kiritimati'])('shows the same day in %s', (timeZone) => {
        expect(formatInTimeZone('2026-03-01', timeZone)).toBe('1 Mar 2026');
    });
});
