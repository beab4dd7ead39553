export function ResponderCard(): null {
  return null;
}
