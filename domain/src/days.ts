// A day is a plain `YYYY-MM-DD`, which reads the same on every device and sorts as text.

const dayFormats = new Map<string, Intl.DateTimeFormat>();

export function dayIn(timeZone: string, moment: Date): string {
  const format =
    dayFormats.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
    });
  dayFormats.set(timeZone, format);
  const [month, day, year] = format.format(moment).split('/');
  return `${year}-${month}-${day}`;
}

export const shiftDay = (day: string, days: number) =>
  new Date(Date.parse(day) + days * 86_400_000).toISOString().slice(0, 10);

export function isTimeZone(name: string): boolean {
  try {
    dayIn(name, new Date());
    // An abbreviation such as IST means India to one program and Israel to another.
    return name === 'UTC' || name.includes('/');
  } catch {
    return false;
  }
}
