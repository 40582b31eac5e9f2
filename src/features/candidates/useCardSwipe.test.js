import { getSwipeAction } from './useCardSwipe';

test.each([
  { drag: 'a long drag to the right', translationX: 120, velocityX: 0, expected: 'like' },
  { drag: 'a long drag to the left', translationX: -120, velocityX: 0, expected: 'skip' },
  { drag: 'a short fling to the right', translationX: 40, velocityX: 900, expected: 'like' },
  { drag: 'a short and slow drag', translationX: 60, velocityX: 100, expected: null },
  { drag: 'a drag that is flung back', translationX: 120, velocityX: -3000, expected: null },
])('the action of $drag is $expected', ({ translationX, velocityX, expected }) => {
  expect(getSwipeAction({ translationX, velocityX })).toBe(expected);
});
