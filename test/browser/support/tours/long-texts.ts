/** At the limit of 30 characters. */
export const LONG_NAME = 'Maximiliane-Alexandra Wolfgang';

/** Close to the limit of 200 characters. */
export const LONG_NOTE =
  'Third floor of the rear building. The gate code is 4711, then cross the second courtyard and ' +
  'take the stairs on the left. The door is open. My father has collapsed and is not breathing.';
