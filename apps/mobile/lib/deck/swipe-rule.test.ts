import { swipeOnRelease } from './swipe-rule';

test.each([
  ['far to the right', 120, 0, 'like'],
  ['far to the left', -120, 0, 'pass'],
  ['a short flick', -40, -1200, 'pass'],
  ['a short, slow drag', 60, 200, null],
  ['a twitch', 12, 2000, null],
  ['far, then thrown back', 120, -1200, null],
  ['a flick back to the middle', 35, -1200, null],
])('%s', (_name, dx, velocityX, action) => {
  expect(swipeOnRelease(dx, velocityX)).toBe(action);
});
