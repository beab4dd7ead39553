/** A responder has one active acceptance. Only a real alert displaces one, and only a test's. */
export function canDisplaceAcceptance(
  offered: { isTest: boolean },
  accepted: { isTest: boolean },
): boolean {
  return accepted.isTest && !offered.isTest;
}
