// The classifier that goes by the encoder's vector. It has a row of `weights` for each label.

/** Four sums at once, which V8 runs about twice as fast as one. The length is a multiple of four. */
function dot(row, vector) {
  let [a, b, c, d] = [0, 0, 0, 0];
  for (let at = 0; at < row.length; at += 4) {
    a += row[at] * vector[at];
    b += row[at + 1] * vector[at + 1];
    c += row[at + 2] * vector[at + 2];
    d += row[at + 3] * vector[at + 3];
  }
  return a + b + c + d;
}

/** Puts each of a vector's numbers on the scale that the examples had. */
export const standardised = ({ centre, spread }, vector) =>
  vector.map((value, at) => (value - centre[at]) / spread[at]);

export const meaningScores = ({ bias, weights }, vector) =>
  weights.map((row, label) => bias[label] + dot(row, vector));
