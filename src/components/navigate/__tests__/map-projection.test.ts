import { computeDestination } from '@nearhand/domain/geo';
import { BERLIN } from '@test/fixtures/positions';

import { createProjection } from '../map-projection';

const SIZE = { width: 320, height: 200 };

it.each([0, 30, 1000, 500_000])('keeps two points %i m apart inside the drawing', (distanceM) => {
  const responder = computeDestination(BERLIN, distanceM, 200);
  const { projectPosition } = createProjection(BERLIN, [responder], SIZE);

  for (const { x, y } of [BERLIN, responder].map(projectPosition)) {
    expect(Math.min(x, y, SIZE.width - x, SIZE.height - y)).toBeGreaterThan(20);
  }
});

it('keeps the scene out of the corner of a tablet’s drawing', () => {
  const responder = computeDestination(BERLIN, 800, 225);

  const { projectPosition } = createProjection(BERLIN, [responder], { width: 800, height: 800 });

  expect(projectPosition(BERLIN)).toEqual({ x: expect.closeTo(680), y: expect.closeTo(135) });
});

it('draws a point that is one scale bar to the north that far above', () => {
  const { projectPosition, scaleBar } = createProjection(
    BERLIN,
    [computeDestination(BERLIN, 1000, 90)],
    SIZE,
  );

  const origin = projectPosition(BERLIN);
  const north = projectPosition(computeDestination(BERLIN, scaleBar.distanceM, 0));

  expect(north).toEqual({
    x: expect.closeTo(origin.x),
    y: expect.closeTo(origin.y - scaleBar.width),
  });
});

it('draws east to the right across the 180th meridian', () => {
  const west = { lat: -16.8, lon: 179.999 };
  const east = { lat: -16.8, lon: -179.999 };

  const { projectPosition } = createProjection(west, [east], SIZE);

  expect(projectPosition(east).x).toBeGreaterThan(projectPosition(west).x);
});
