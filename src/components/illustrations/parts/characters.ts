import type { IllustrationColor } from '@/lib/theme/illustration-colors';

export interface Character {
  skin: IllustrationColor;
  hair: IllustrationColor;
  hairstyle: 'short' | 'bun' | 'bob' | 'tuft';
  shirt: IllustrationColor;
  trousers: IllustrationColor;
  /** Children have larger heads in proportion to their bodies. */
  headScale?: number;
}

export const VOLUNTEER: Character = {
  skin: 'skinDark',
  hair: 'hairBlack',
  hairstyle: 'bun',
  shirt: 'clothGreen',
  trousers: 'clothNavy',
};

export const SECOND_VOLUNTEER: Character = {
  ...VOLUNTEER,
  skin: 'skinLight',
  hair: 'hairBrown',
  hairstyle: 'short',
};

export const CALLER: Character = {
  skin: 'skinMedium',
  hair: 'hairBrown',
  hairstyle: 'bob',
  shirt: 'clothViolet',
  trousers: 'clothNavy',
};

export const ADULT_PATIENT: Character = {
  skin: 'skinLight',
  hair: 'hairGray',
  hairstyle: 'short',
  shirt: 'clothBlue',
  trousers: 'clothStone',
};

export const CHILD_PATIENT: Character = {
  ...ADULT_PATIENT,
  hair: 'hairBrown',
  shirt: 'clothViolet',
  headScale: 1.28,
};

export const INFANT_PATIENT: Character = { ...ADULT_PATIENT, hair: 'hairBrown', hairstyle: 'tuft' };
