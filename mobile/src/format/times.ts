import { shiftDay } from '@haulgate/domain';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

const dayAndMonth = (date: Date) =>
  format(date, date.getFullYear() === new Date().getFullYear() ? 'd MMM' : 'd MMM yyyy');

/** A plain date, which reads the same in every time zone. */
export const formatDay = (day: string) => dayAndMonth(parseISO(day));

export const dayOnDevice = (date: Date) => format(date, 'yyyy-MM-dd');

export function nameOfDay(day: string, today: string): string | undefined {
  if (day === today) return 'Today';
  return day === shiftDay(today, 1) ? 'Tomorrow' : undefined;
}

export const formatClock = (date: Date) => format(date, 'HH:mm');

/** A server time in the device's zone, such as "Today 09:42". */
export function formatMoment(moment: string): string {
  const date = parseISO(moment);
  const day =
    ['Today', 'Yesterday'][differenceInCalendarDays(new Date(), date)] ?? dayAndMonth(date);
  return `${day} ${formatClock(date)}`;
}

export const formatBriefMoment = (moment: string) => formatMoment(moment).replace('Today ', '');

export const formatExactMoment = (moment: string) =>
  format(parseISO(moment), 'd MMM yyyy, HH:mm:ss');

export function formatWait(from: string, to: string): string {
  const minutes = Math.round((Date.parse(to) - Date.parse(from)) / 60_000);
  if (minutes < 1) return 'within a minute';
  return minutes < 120 ? `after ${minutes} min` : `after ${Math.round(minutes / 60)} h`;
}
