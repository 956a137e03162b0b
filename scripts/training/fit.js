// Fits the two kinds of classifier by stochastic gradient descent. Each step hides a random part of
// its example ("dropout"), so that no single word or number is relied on.
import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';
import { meaningScores } from '../../server/coach/reader/meaning.js';
import {
  featureScores,
  featureValue,
  probabilitiesFrom,
  WEIGHT_SCALE,
} from '../../utils/reading/classifier.js';

const WORDS = { epochs: 14, epochsAfterPruning: 8, rate: 6, kept: 0.5 };
const MEANING = { epochs: 5, rate: 2.5, kept: 0.7 };

/** A smaller error moves no weight enough to be worth the time. */
const LEAST_ERROR = 0.03;

/** A small set of examples is gone through as often as this many would be. */
const LEAST_SAMPLES = 12_000;

const BIAS_RATE = 0.01;

function seededRandom() {
  const generator = xoroshiro128plus(1);
  return () => uniformFloat64(generator);
}

const labelsOf = (samples) => [...new Set(samples.map(({ label }) => label))].sort();

/** Yields every sample once an epoch, shuffled, with a `pace` that falls from 1 to 0. */
function* steps(samples, epochs, random) {
  const total = epochs * Math.ceil(LEAST_SAMPLES / samples.length) * samples.length;
  let left = total;
  while (left > 0) {
    const order = samples.map((sample) => [random(), sample]).sort(([a], [b]) => a - b);
    for (const [, sample] of order) yield { ...sample, pace: left-- / total };
  }
}

/** How far each label's probability is above the truth. The bias is corrected on the way. */
function errorsOf({ labels, bias }, scores, { label, pace }) {
  return probabilitiesFrom(scores).map((chance, at) => {
    const error = (chance - Number(labels[at] === label)) * WEIGHT_SCALE;
    bias[at] -= BIAS_RATE * pace * error;
    return error;
  });
}

/** A feature gets a weight only for the labels that it was seen with, which keeps the file small. */
function untrainedWeights(samples, labels, leastSeen) {
  const seenWith = new Map();
  for (const { input, label } of samples) {
    for (const feature of input) {
      if (!seenWith.has(feature)) seenWith.set(feature, []);
      seenWith.get(feature).push(labels.indexOf(label));
    }
  }
  return Object.fromEntries(
    [...seenWith]
      .filter(([, seen]) => seen.length >= leastSeen)
      .map(([feature, seen]) => [feature, [...new Set(seen)].flatMap((label) => [label, 0])]),
  );
}

/** `change(weight)` gives the new weight, or 0 to drop it. */
function withWeights(fitted, change) {
  const changed = (pairs) =>
    pairs.flatMap((label, at) => {
      const weight = at % 2 === 0 && change(pairs[at + 1]);
      return weight ? [label, weight] : [];
    });
  const entries = Object.entries(fitted.weights).map(([feature, pairs]) => [
    feature,
    changed(pairs),
  ]);
  return {
    ...fitted,
    weights: Object.fromEntries(entries.filter(([, pairs]) => pairs.length > 0)),
  };
}

function descend(fitted, samples, epochs, random) {
  for (const step of steps(samples, epochs, random)) {
    const features = step.input.filter(() => random() < WORDS.kept);
    const errors = errorsOf(fitted, featureScores(fitted, features), step);
    const rate = WORDS.rate * step.pace * featureValue(features);
    for (const feature of features) {
      const pairs = fitted.weights[feature] ?? [];
      for (let at = 0; at < pairs.length; at += 2) pairs[at + 1] -= rate * errors[pairs[at]];
    }
  }
}

/**
 * Each sample is `{label, input}`, and its input is a list of word features. Weights below
 * `leastWeight` are dropped part of the way through, and the rest learn to do without them.
 */
export function fitWords(samples, { leastSeen, leastWeight }) {
  const random = seededRandom();
  const labels = labelsOf(samples);
  const weights = untrainedWeights(samples, labels, leastSeen);
  const whole = { labels, bias: labels.map(() => 0), weights };
  descend(whole, samples, WORDS.epochs, random);
  const pruned = withWeights(whole, (weight) => (Math.abs(weight) >= leastWeight ? weight : 0));
  descend(pruned, samples, WORDS.epochsAfterPruning, random);
  // With no feature hidden, a text's words would otherwise weigh more than they did in training.
  const rounded = withWeights(pruned, (weight) => Math.round(weight * Math.sqrt(WORDS.kept)));
  return { ...rounded, bias: rounded.bias.map(Math.round) };
}

function subtract(row, vector, times) {
  for (let at = 0; at < row.length; at += 1) row[at] -= times * vector[at];
}

/** Each sample is `{label, input}`, and its input is a standardised vector. */
export function fitMeaning(samples) {
  const random = seededRandom();
  const labels = labelsOf(samples);
  const width = samples[0].input.length;
  const weights = labels.map(() => new Float32Array(width));
  const fitted = { labels, bias: labels.map(() => 0), weights };
  const masks = Float32Array.from(
    { length: width * 20 },
    () => Number(random() < MEANING.kept) / MEANING.kept,
  );
  for (const step of steps(samples, MEANING.epochs, random)) {
    const mask = masks.subarray(Math.floor(random() * (masks.length - width)));
    const vector = step.input.map((value, at) => value * mask[at]);
    errorsOf(fitted, meaningScores(fitted, vector), step).forEach((error, label) => {
      if (Math.abs(error) < LEAST_ERROR) return;
      subtract(weights[label], vector, MEANING.rate * step.pace * error);
    });
  }
  return {
    bias: fitted.bias.map(Math.round),
    weights: weights.map((row) => Array.from(row, Math.round)),
  };
}
