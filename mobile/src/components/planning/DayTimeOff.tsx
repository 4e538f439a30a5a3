export function DayTimeOff(_props: { date: string }) {
  return null;
}
