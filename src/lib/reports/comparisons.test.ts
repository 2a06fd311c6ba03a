import { compareCounts, compareDurations, compareRatings } from './comparisons';

test.each([
  [180, 240, { label: '25% faster', direction: 'down', isImprovement: true }],
  [360, 240, { label: '50% slower', direction: 'up', isImprovement: false }],
  [241, 240, { label: 'No change' }],
  [null, 240, undefined],
  [240, null, undefined],
])('compares duration %p with %p', (current, previous, expected) => {
  expect(compareDurations(current, previous)).toEqual(expected);
});

test.each([
  [12, 10, { label: '20% more', direction: 'up' }],
  [0, 10, { label: '100% fewer', direction: 'down' }],
  [3, 0, undefined],
])('compares count %p with %p', (current, previous, expected) => {
  expect(compareCounts(current, previous)).toEqual(expected);
});

test.each([
  [4.6, 4.4, { label: '0.2 higher', direction: 'up', isImprovement: true }],
  [3, 4.5, { label: '1.5 lower', direction: 'down', isImprovement: false }],
  [4.62, 4.58, { label: 'No change' }],
  [5, null, undefined],
])('compares rating %p with %p', (current, previous, expected) => {
  expect(compareRatings(current, previous)).toEqual(expected);
});
