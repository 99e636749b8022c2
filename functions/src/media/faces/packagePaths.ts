import path from 'node:path';

// Human's `exports` map has no usable entry for its wasm build or its models, so both load by path.
const humanDirectory = path.join(path.dirname(require.resolve('@vladmandic/human')), '..');

export const HUMAN_WASM_BUILD_PATH = path.join(humanDirectory, 'dist/human.node-wasm.js');
export const MODEL_DIRECTORY = path.join(humanDirectory, 'models');
export const WASM_DIRECTORY = path.dirname(require.resolve('@tensorflow/tfjs-backend-wasm'));
