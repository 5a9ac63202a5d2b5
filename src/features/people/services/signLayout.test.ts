import { computeSignLayout } from './signLayout';

it.each([
  ['one person in landscape', 1180, 760, 1, { columnCount: 1, direction: 'row' }],
  ['one person in portrait', 390, 760, 1, { columnCount: 1, direction: 'column' }],
  ['four people in landscape', 1180, 760, 4, { columnCount: 2, direction: 'row' }],
  ['four people in portrait', 390, 760, 4, { columnCount: 1, direction: 'row' }],
  ['more people than fit', 390, 760, 20, { columnCount: 1, direction: 'row', unit: 28 }],
])('lays out %s', (_description, width, height, tileCount, expectedLayout) => {
  expect(computeSignLayout(width, height, tileCount)).toMatchObject(expectedLayout);
});
