import fc from 'fast-check';
import { z } from 'zod';

/** Values that a field's schema cannot describe, such as the ids of existing documents. */
type ListKnownValues = (fieldName: string) => unknown[];

export const EDGE_CASE_STRINGS = [
  '',
  ' ',
  '.',
  '..',
  '/',
  'a/b',
  '../accounts/a',
  '_',
  '-',
  '__x__',
  '__proto__',
  'constructor',
  'a.b',
  'a\u0000b',
  'a\ud83d',
  '\udc00a',
  'a\r\nBcc: b',
  '{{a}} <b> %E0%A4%A',
  '😀',
  '𝒜 é ß ﷺ',
  '0000-01-01',
  '9999-12-31',
  'a'.repeat(128),
  'a'.repeat(2000),
];

const EDGE_CASE_NUMBERS = [0, -0, -1, 0.5, 2 ** 31, Number.MAX_SAFE_INTEGER, 1e308, NaN, Infinity];

const OVERSIZED_VALUES = [
  'a'.repeat(4_000_000),
  Array(200_000).fill(-1),
  Array.from({ length: 20_000 }).reduce((nested) => [nested], []),
];

const MAX_GENERATED_ITEM_COUNT = 4;

const malformedValueArbitrary = fc.oneof(
  fc.constantFrom(...EDGE_CASE_STRINGS),
  fc.constantFrom(...EDGE_CASE_NUMBERS),
  // Built by index, so that fast-check neither clones nor prints the value.
  fc.nat(OVERSIZED_VALUES.length - 1).map((index) => OVERSIZED_VALUES[index]),
  fc.anything({ maxDepth: 2 }),
);

function createStringArbitrary({ format, pattern, minLength = 0, maxLength = Infinity }) {
  if (format === 'uuid') return fc.uuid({ version: 4 });
  if (format === 'date')
    return fc.date({ noInvalidDate: true }).map((date) => date.toISOString().slice(0, 10));

  const expression = new RegExp(pattern ?? '', pattern?.includes('\\p') ? 'u' : '');
  const edgeCases = [...EDGE_CASE_STRINGS, 'Rainbow'].filter(
    (text) => text.length >= minLength && text.length <= maxLength && expression.test(text),
  );
  return edgeCases.length > 0 ? fc.constantFrom(...edgeCases) : fc.stringMatching(expression);
}

function createObjectArbitrary({ properties = {}, required = [] }, listKnownValues: ListKnownValues) {
  const fields = Object.entries(properties).map(([name, schema]) => {
    const generated = createValueArbitrary(schema, listKnownValues);
    const knownValues = listKnownValues(name);
    if (knownValues.length === 0) return [name, generated];
    return [name, fc.oneof(generated, { arbitrary: fc.constantFrom(...knownValues), weight: 2 })];
  });
  return fc.record(Object.fromEntries(fields), { requiredKeys: required, noNullPrototype: true });
}

function createValueArbitrary(schema, listKnownValues: ListKnownValues) {
  if ('const' in schema) return fc.constant(schema.const);
  if (schema.enum) return fc.constantFrom(...schema.enum);
  const alternatives = schema.anyOf ?? schema.oneOf;
  if (alternatives) {
    return fc.oneof(...alternatives.map((alternative) => createValueArbitrary(alternative, listKnownValues)));
  }
  if (Array.isArray(schema.type)) {
    return fc.oneof(...schema.type.map((type) => createValueArbitrary({ ...schema, type }, listKnownValues)));
  }

  switch (schema.type) {
    case 'null':
      return fc.constant(null);
    case 'boolean':
      return fc.boolean();
    case 'integer':
    case 'number': {
      const { minimum = Number.MIN_SAFE_INTEGER, maximum = Number.MAX_SAFE_INTEGER, multipleOf = 1 } = schema;
      const min = (schema.exclusiveMinimum ?? minimum - 1) + 1;
      return fc
        .oneof(fc.constantFrom(min, maximum), fc.integer({ min, max: Math.min(maximum, min + 2) }))
        .map((value) => value - (value % multipleOf));
    }
    case 'string':
      return createStringArbitrary(schema);
    case 'array':
      return fc.array(createValueArbitrary(schema.items, listKnownValues), {
        minLength: schema.minItems,
        maxLength: schema.minItems ?? Math.min(schema.maxItems ?? Infinity, MAX_GENERATED_ITEM_COUNT),
      });
    case 'object':
      return createObjectArbitrary(schema, listKnownValues);
    default:
      return fc.jsonValue({ maxDepth: 1 });
  }
}

/** Generates values of the schema's shape, made of edge cases and known values. A refinement can refuse one. */
export function createRequestArbitrary(schema: z.ZodType, listKnownValues: ListKnownValues) {
  return createValueArbitrary(
    z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' }),
    listKnownValues,
  );
}

/** Returns a copy of `value` in which the part that `path` selects is `replacement`. */
function replacePart(value, [keyIndex, ...path]: number[], replacement: unknown) {
  const keys = typeof value === 'object' && value !== null ? Object.keys(value) : [];
  if (keyIndex === undefined || keys.length === 0) return replacement;
  const key = keys[keyIndex % keys.length];
  const copy = Array.isArray(value) ? [...value] : { ...value };
  return Object.assign(copy, { [key]: replacePart(value[key], path, replacement) });
}

/** Replaces each request, or one part of it at any depth, with a malformed or oversized value. */
export function createMalformedArbitrary(requestArbitrary: fc.Arbitrary<unknown>) {
  return fc
    .tuple(requestArbitrary, fc.array(fc.nat(), { maxLength: 5 }), malformedValueArbitrary)
    .map(([request, path, replacement]) => replacePart(request, path, replacement));
}
