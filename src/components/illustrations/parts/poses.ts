import type { Pose } from './person';

// The ground is at y = 0 in each pose.

const STANDING: Pose = {
  view: 'front',
  hip: [0, -92],
  shoulder: [0, -142],
  arms: [
    { elbow: [-24, -113], wrist: [-25, -87] },
    { elbow: [24, -113], wrist: [25, -87], isHandFlipped: true },
  ],
  legs: [
    { knee: [-10, -51], ankle: [-11, -11], footAngle: 0 },
    { knee: [10, -51], ankle: [11, -11], footAngle: 0 },
  ],
};

export const WAVING: Pose = {
  ...STANDING,
  headTilt: -4,
  arms: [STANDING.arms[0], { elbow: [40, -130], wrist: [47, -156] }],
};

export const STANDING_SIDEWAYS: Pose = {
  view: 'side',
  hip: [0, -92],
  shoulder: [1, -142],
  arms: [
    { elbow: [2, -113], wrist: [10, -88] },
    { elbow: [-3, -113], wrist: [2, -87] },
  ],
  legs: [
    { knee: [7, -51], ankle: [7, -11], footAngle: 0 },
    { knee: [-2, -51], ankle: [-8, -11], footAngle: 0 },
  ],
};

export const RUNNING: Pose = {
  view: 'side',
  hip: [0, -84],
  shoulder: [16, -131],
  headTilt: -12,
  arms: [
    { elbow: [34, -110], wrist: [56, -124], gesture: 'fist' },
    { elbow: [-12, -122], wrist: [-14, -96], gesture: 'fist' },
  ],
  legs: [
    { knee: [-20, -48], ankle: [-59, -54] },
    { knee: [33, -56], ankle: [30, -14], footAngle: 8 },
  ],
};
