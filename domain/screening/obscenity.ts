import type * as Obscenity from 'obscenity';

// The package's ES module wrapper depends on Node's CommonJS interop; its CommonJS build loads everywhere.
// eslint-disable-next-line @typescript-eslint/no-require-imports
const obscenity: typeof Obscenity = require('obscenity');

export const {
  collapseDuplicatesTransformer,
  DataSet,
  englishDataset,
  RegExpMatcher,
  resolveConfusablesTransformer,
} = obscenity;
