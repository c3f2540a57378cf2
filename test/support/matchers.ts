export function matchNumbers(values: number[], digitCount = 2) {
  return values.map((value) => expect.closeTo(value, digitCount));
}

export function matchPoint(x: number, y: number, digitCount = 6) {
  return { x: expect.closeTo(x, digitCount), y: expect.closeTo(y, digitCount) };
}

export function matchCorners(cornersMm: number[][], digitCount = 2) {
  return cornersMm.map(([x, y]) => matchPoint(x, y, digitCount));
}

/** Matches an object whose numeric fields equal those of expected to six decimals. */
export function matchCloseTo(expected) {
  return expect.objectContaining(
    Object.fromEntries(
      Object.entries(expected).map(([key, value]) => [key, expect.closeTo(Number(value), 6)]),
    ),
  );
}
