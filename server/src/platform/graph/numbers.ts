const GROWTH = 1.1;

/** The same numbers, with room for at least `needed`. */
export function grown<Numbers extends Int32Array | Float64Array | Uint8Array>(
  numbers: Numbers,
  needed: number,
): Numbers {
  if (needed <= numbers.length) return numbers;
  const larger = new (numbers.constructor as new (length: number) => Numbers)(
    Math.ceil(needed * GROWTH) + 64,
  );
  larger.set(numbers);
  return larger;
}
