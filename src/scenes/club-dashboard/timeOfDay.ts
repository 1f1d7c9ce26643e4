export const MINUTES_PER_DAY = 24 * 60;

/** From `HH:mm`; 24:00 is the end of the day. */
export function parseTime(time: string): number {
  const [hours = 0, minutes = 0] = time.split(':').map(Number);
  return hours * 60 + minutes;
}

export function formatTime(minuteOfDay: number): string {
  const padNumber = (value: number) => String(value).padStart(2, '0');
  return `${padNumber(Math.floor(minuteOfDay / 60))}:${padNumber(minuteOfDay % 60)}`;
}
