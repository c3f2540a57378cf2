import { formatQuantity } from '@/domain/units/formatQuantity';

it.each([
  [12e6, 'area', 'metric', '12.00 m²'],
  [1.005e6, 'area', 'metric', '1.01 m²'],
  [12e6, 'area', 'imperial', '129.17 ft²'],
  [120e6, 'area', 'imperial', '1,291.67 ft²'],
  [28.8e9, 'volume', 'metric', '28.80 m³'],
  [3048, 'length', 'imperial', '10.00 ft'],
])('formats %d as %s in %s units', (value, quantity, units, expected) => {
  expect(formatQuantity(value, quantity, units)).toBe(expected);
});
