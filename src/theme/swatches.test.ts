import { getSwatchHue } from './swatches';

test.each([
  ['#ea7a17', 'orange'],
  ['#EA7A17', 'orange'],
  ['#123456', 'gray'],
])('maps %s to the %s hue', (hexColor, expectedHue) => {
  expect(getSwatchHue(hexColor)).toBe(expectedHue);
});
