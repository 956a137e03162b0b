import { Tokenizer } from '@huggingface/tokenizers';
import { PbfWriter } from 'pbf';
import { ENCODER, readEncoderFile } from './files.js';

/** The encoder was trained on texts up to this long. Later sentences are read by themselves. */
const MOST_TOKENS = 128;

function meanOverTokens({ data, dims: [, tokens, width] }) {
  const mean = new Float32Array(width);
  for (let at = 0; at < data.length; at += 1) mean[at % width] += data[at] / tokens;
  return mean;
}

function maxOverTokens({ data, dims: [, , width] }) {
  const max = data.slice(0, width);
  for (let at = width; at < data.length; at += 1)
    max[at % width] = Math.max(max[at % width], data[at]);
  return max;
}

// The last layer keeps a text's subject and little else. Inner layers also keep whether it asks,
// denies or complains, so the vector is made of both.
const POOLING = {
  last_hidden_state: meanOverTokens,
  '/encoder/layer.1/output/LayerNorm/Add_1_output_0': meanOverTokens,
  '/encoder/layer.3/output/LayerNorm/Add_1_output_0': meanOverTokens,
  '/encoder/layer.4/intermediate/intermediate_act_fn/Mul_1_output_0': maxOverTokens,
};

/** Field numbers in onnx.proto. */
const ONNX = { graph: 7, output: 12, name: 1 };

/** The model with more outputs. Protocol Buffers merges a message with one that follows it. */
function withOutputs(model, names) {
  const added = new PbfWriter();
  const writeName = (name) => added.writeStringField(ONNX.name, name);
  const writeOutput = (name) => added.writeMessage(ONNX.output, writeName, name);
  for (const name of names) added.writeMessage(ONNX.graph, writeOutput, name);
  return Buffer.concat([model, added.finish()]);
}

/** Resolves to `encode(text)`, which resolves to a vector that stands for the text's meaning. */
export async function loadEncoder(folder) {
  const [vocabulary, model] = await Promise.all(
    ENCODER.files.map((file) => readEncoderFile(folder, file)),
  );
  // Imported here, so that a system which cannot run the native code still reads by words.
  const { InferenceSession, Tensor } = (await import('onnxruntime-node')).default;
  const tokenizer = new Tokenizer(JSON.parse(vocabulary), {});
  const [, ...innerLayers] = Object.keys(POOLING);
  const session = await InferenceSession.create(withOutputs(model, innerLayers), {
    intraOpNumThreads: 1,
  });
  const row = (numbers) =>
    new Tensor('int64', BigInt64Array.from(numbers, BigInt), [1, numbers.length]);

  // One text at a time: in a batch, 8-bit rounding would make each vector depend on the others.
  return async function encode(text) {
    const { ids: all } = tokenizer.encode(text.replaceAll('’', "'"));
    const ids = all.length > MOST_TOKENS ? [...all.slice(0, MOST_TOKENS - 1), all.at(-1)] : all;
    const layers = await session.run({
      input_ids: row(ids),
      attention_mask: row(ids.map(() => 1)),
      token_type_ids: row(ids.map(() => 0)),
    });
    const parts = Object.entries(POOLING).map(([name, pool]) => Array.from(pool(layers[name])));
    return Float32Array.from([].concat(...parts));
  };
}
