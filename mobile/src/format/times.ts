import { shiftDay } from '@haulgate/domain';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

const withoutYear = new Intl.DateTimeFormat('en-GB', {
  day: 'numeric',
  month: 'short',
  timeZone: 'UTC',
});
const withYear = new Intl.DateTimeFormat('en-GB', {
  day: 'numeric',
  month: 'short',
  year: 'numeric',
  timeZone: 'UTC',
});

const halfAYearMs = 182 * 86_400_000;

/** A plain date, which reads the same in every time zone. */
export function formatDay(day: string): string {
  const midnight = Date.parse(day);
  return (Math.abs(midnight - Date.now()) < halfAYearMs ? withoutYear : withYear).format(midnight);
}

export const dayOnDevice = (date: Date) => lightFormat(date, 'yyyy-MM-dd');

export function nameOfDay(day: string, today: string): string | undefined {
  if (day === today) return 'Today';
  return day === shiftDay(today, 1) ? 'Tomorrow' : undefined;
}

export const formatClock = (date: Date) => lightFormat(date, 'HH:mm');

/** A server time in the device's zone, such as "Today 09:42". */
export function formatMoment(moment: string): string {
  const date = parseISO(moment);
  const day =
    ['Today', 'Yesterday'][differenceInCalendarDays(new Date(), date)] ??
    formatDay(dayOnDevice(date));
  return `${day} ${formatClock(date)}`;
}

export const formatBriefMoment = (moment: string) => formatMoment(moment).replace('Today ', '');

export function formatExactMoment(moment: string): string {
  const date = parseISO(moment);
  return `${withYear.format(Date.parse(dayOnDevice(date)))}, ${lightFormat(date, 'HH:mm:ss')}`;
}

export function formatWait(from: string, to: string): string {
  const minutes = Math.round((Date.parse(to) - Date.parse(from)) / 60_000);
  if (minutes < 1) return 'within a minute';
  return minutes < 120 ? `after ${minutes} min` : `after ${Math.round(minutes / 60)} h`;
}
