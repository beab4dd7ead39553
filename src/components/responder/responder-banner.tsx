export function ResponderBanner(): null {
  return null;
}
