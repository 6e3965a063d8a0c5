import { TZDate, tz } from '@date-fns/tz';
import { isSameDay } from 'date-fns/isSameDay';

export function isSameLocalDay(earlier: Date | null, now: Date, timezone: string): boolean {
  return earlier !== null && isSameDay(earlier, now, { in: tz(timezone) });
}

/** The first moment after `now` at which clocks in `timezone` show `dailyTime` (HH:mm). */
export function nextDailyTime(now: Date, dailyTime: string, timezone: string): Date {
  const [hours = 0, minutes = 0] = dailyTime.split(':').map(Number);
  const local = new TZDate(now, timezone);
  const inDays = (days: number): number =>
    new TZDate(
      local.getFullYear(),
      local.getMonth(),
      local.getDate() + days,
      hours,
      minutes,
      timezone,
    ).getTime();
  const today = inDays(0);
  return new Date(today > now.getTime() ? today : inDays(1));
}
