/** An object with the same keys, each holding `valueOf(value, key)`. */
export const mapValues = (object, valueOf) =>
  Object.fromEntries(Object.entries(object).map(([key, value]) => [key, valueOf(value, key)]));
