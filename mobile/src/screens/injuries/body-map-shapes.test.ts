import { sizes } from '@/theme';

import { BODY_MAP_HEIGHT, BODY_MAP_SCALE, BODY_MAP_WIDTH, BODY_SHAPES } from './body-map-shapes';

const TARGETS = BODY_SHAPES.map(({ front, bounds: [left, top, width, height] }) => ({
  region: front,
  left,
  top,
  right: left + width,
  bottom: top + height,
}));

function isOverlapping(first, second) {
  return (
    Math.max(first.left, second.left) < Math.min(first.right, second.right) &&
    Math.max(first.top, second.top) < Math.min(first.bottom, second.bottom)
  );
}

test('each target has at least the minimum touch size', () => {
  const undersized = BODY_SHAPES.filter(
    ({ bounds: [, , width, height] }) =>
      Math.min(width, height) * BODY_MAP_SCALE < sizes.touchTarget,
  );
  expect(undersized).toEqual([]);
});

test('each target is inside the map, outside of which Android may drop a touch', () => {
  expect(
    TARGETS.filter(({ right, bottom }) => right > BODY_MAP_WIDTH / 2 || bottom > BODY_MAP_HEIGHT),
  ).toEqual([]);
});

test('no two targets overlap', () => {
  expect(
    TARGETS.filter((target) =>
      TARGETS.some((other) => other !== target && isOverlapping(target, other)),
    ),
  ).toEqual([]);
});
