export type Point = readonly [x: number, y: number];
type Circle = readonly [x: number, y: number, radius: number];

const RADIANS_PER_DEGREE = Math.PI / 180;

/** In degrees, clockwise from the positive x axis, like every angle in the illustrations. */
export function measureAngle([startX, startY]: Point, [endX, endY]: Point): number {
  return Math.atan2(endY - startY, endX - startX) / RADIANS_PER_DEGREE;
}

export function measureLength([startX, startY]: Point, [endX, endY]: Point): number {
  return Math.hypot(endX - startX, endY - startY);
}

export function movePoint([x, y]: Point, angle: number, distance: number): Point {
  const radians = angle * RADIANS_PER_DEGREE;
  return [x + distance * Math.cos(radians), y + distance * Math.sin(radians)];
}

function buildCapsulePath([startX, startY, startRadius]: Circle, end: Circle): string {
  const [endX, endY, endRadius] = end;
  const normal = measureAngle([startX, startY], [endX, endY]) + 90;
  const formatEdge = (center: Point, offset: number): string =>
    movePoint(center, normal, offset)
      .map((coordinate) => coordinate.toFixed(2))
      .join(' ');
  return [
    `M${formatEdge([startX, startY], startRadius)}`,
    `A${startRadius} ${startRadius} 0 0 1 ${formatEdge([startX, startY], -startRadius)}`,
    `L${formatEdge([endX, endY], -endRadius)}`,
    `A${endRadius} ${endRadius} 0 0 1 ${formatEdge([endX, endY], endRadius)}Z`,
  ].join('');
}

/** The outline of a limb that tapers from each of `joints` to the next. */
export function buildLimbPath(...joints: Circle[]): string {
  return joints
    .map((joint, index) => {
      const nextJoint = joints[index + 1];
      return nextJoint ? buildCapsulePath(joint, nextJoint) : '';
    })
    .join('');
}
