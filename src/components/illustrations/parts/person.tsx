import type { ReactElement, ReactNode } from 'react';

import type { Character } from './characters';
import { buildLimbPath, measureAngle, measureLength, movePoint, type Point } from './geometry';
import { type Expression, Head } from './head';
import { Arm, type ArmPose, Leg, type LegPose } from './limbs';
import { Group, Shape } from './shapes';

/**
 * Joint positions. An adult's torso is about 50 long, each half of an arm 29 and each half of a
 * leg 42. Limbs are listed far then near in the side view, and from the viewer's left in the front view.
 */
export interface Pose {
  view: 'side' | 'front';
  /** Makes the side view face left. */
  isFlipped?: boolean;
  hip: Point;
  shoulder: Point;
  /** The head's rotation relative to the spine. */
  headTilt?: number;
  /** From the base of the neck to the head's centre. Shorter when leaning towards the viewer. */
  neckLength?: number;
  /** Draws the head over the hands, to rest it on one. */
  isHeadOnHand?: boolean;
  arms: [ArmPose, ArmPose];
  legs: [LegPose, LegPose];
}

/** The origin is between the shoulders, and the hem lies just above the hip. */
function buildShirtPath(view: Pose['view'], torsoLength: number): string {
  const hemY = torsoLength - 2;
  return view === 'side'
    ? `M-6-10C-13-6-13.5 4-13 12L-12.5 ${hemY}Q0 ${hemY + 3} 12.5 ${hemY}L13.5 14C13.5 4 10-3 5-7Z`
    : `M-6-9.5-17-5.7Q-20-4-18.5 8L-18 ${hemY}Q0 ${hemY + 4} 18 ${hemY}L18.5 8Q20-4 17-5.7L6-9.5C5-2-5-2-6-9.5Z`;
}

interface PersonProps {
  character: Character;
  pose: Pose;
  expression?: Expression;
  /** What the person touches: drawn in front of the body and behind the visible arms. */
  children?: ReactNode;
}

export function Person({ character, pose, expression, children }: PersonProps): ReactElement {
  const { view, isFlipped, hip, shoulder, headTilt = 0, neckLength = 15, arms, legs } = pose;
  const { headScale = 1 } = character;
  const isSideView = view === 'side';
  const spineAngle = measureAngle(hip, shoulder);
  const leanAngle = spineAngle + 90;
  const armCenter = movePoint(shoulder, spineAngle, -1);
  const shoulderOffset = isSideView ? 0 : 15;
  const hipOffset = isSideView ? 0 : 7.5;
  const neck = movePoint(shoulder, spineAngle, 9);
  const headCenter = movePoint(neck, spineAngle + headTilt, neckLength * headScale);

  const head = (
    <Head
      character={character}
      view={view}
      expression={expression}
      x={headCenter[0]}
      y={headCenter[1]}
      angle={leanAngle + headTilt}
      scale={headScale}
      isFlipped={isFlipped}
    />
  );
  const firstArm = (
    <Arm
      character={character}
      origin={movePoint(armCenter, leanAngle, -shoulderOffset)}
      pose={arms[0]}
      isShaded={isSideView}
    />
  );
  return (
    <>
      {isSideView ? firstArm : null}
      <Leg
        character={character}
        origin={movePoint(hip, leanAngle, -hipOffset)}
        pose={legs[0]}
        isShaded={isSideView}
        isFlipped={isFlipped || !isSideView}
      />
      <Leg
        character={character}
        origin={movePoint(hip, leanAngle, hipOffset)}
        pose={legs[1]}
        isFlipped={isFlipped}
      />
      <Shape
        d={buildLimbPath([...shoulder, 7], [...headCenter, 5])}
        color={character.skin}
        isShaded
      />
      <Group x={shoulder[0]} y={shoulder[1]} angle={leanAngle} isFlipped={isFlipped}>
        <Shape
          d={buildShirtPath(view, measureLength(hip, shoulder))}
          color={character.shirt}
          outlineWidth={0.5}
        />
      </Group>
      {pose.isHeadOnHand ? null : head}
      {children}
      {isSideView ? null : firstArm}
      <Arm
        character={character}
        origin={movePoint(armCenter, leanAngle, shoulderOffset)}
        pose={arms[1]}
      />
      {pose.isHeadOnHand ? head : null}
    </>
  );
}
