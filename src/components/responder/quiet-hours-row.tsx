export function QuietHoursRow(): null {
  return null;
}
