import type { ReactElement } from 'react';

import type { Character } from './characters';
import { buildLimbPath, measureAngle, type Point } from './geometry';
import { type Gesture, Hand } from './hand';
import { Group, Shape, Stroke } from './shapes';

export interface ArmPose {
  elbow: Point;
  wrist: Point;
  gesture?: Gesture;
  /** The direction of the fingers. By default they continue the forearm. */
  handAngle?: number;
  isHandFlipped?: boolean;
}

export interface LegPose {
  knee: Point;
  /** Omitted when the thigh hides the lower leg. */
  ankle?: Point;
  /** 0 puts the sole flat on the ground. By default the foot is square to the shin. */
  footAngle?: number;
}

interface LimbProps<LimbPose> {
  character: Character;
  /** The shoulder or the hip. */
  origin: Point;
  pose: LimbPose;
  isShaded?: boolean;
}

export function Arm({ character, origin, pose, isShaded }: LimbProps<ArmPose>): ReactElement {
  const { elbow, wrist, gesture, handAngle = measureAngle(elbow, wrist), isHandFlipped } = pose;
  const { skin, shirt } = character;
  return (
    <>
      <Shape
        d={buildLimbPath([...origin, 5.6], [...elbow, 4.7], [...wrist, 3.2])}
        color={skin}
        outlineWidth={0.5}
        isShaded={isShaded}
      />
      <Hand
        x={wrist[0]}
        y={wrist[1]}
        angle={handAngle + 90}
        skin={skin}
        gesture={gesture}
        isFlipped={isHandFlipped}
        isShaded={isShaded}
      />
      <Group x={origin[0]} y={origin[1]} angle={measureAngle(origin, elbow)}>
        <Shape d="M3-7 18-6.4V6.4L3 7" color={shirt} outlineWidth={0.6} />
        <Shape d="M0 7A7 7 0 0 1 0-7H3L18-6.4V6.4L3 7Z" color={shirt} isShaded={isShaded} />
      </Group>
    </>
  );
}

export function Leg({
  character,
  origin,
  pose,
  isShaded,
  isFlipped,
}: LimbProps<LegPose> & { isFlipped?: boolean }): ReactElement {
  const { knee, ankle = knee, footAngle = measureAngle(knee, ankle) - 90 } = pose;
  return (
    <>
      {pose.ankle ? (
        <Group x={ankle[0]} y={ankle[1]} angle={footAngle} isFlipped={isFlipped}>
          <Shape
            d="M-5 0H4C6 4 16 4 17 9.5V11H-6Q-7 6-5 0Z"
            color="paper"
            outlineWidth={0.6}
            isShaded={isShaded}
          />
          <Stroke d="M-5.5 10.5h22" color="slate" width={1.8} />
        </Group>
      ) : null}
      <Shape
        d={buildLimbPath([...origin, 10.5], [...knee, 7.6], [...ankle, 5])}
        color={character.trousers}
        outlineWidth={0.5}
        isShaded={isShaded}
      />
    </>
  );
}
