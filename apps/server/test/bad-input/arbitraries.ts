/** Generates inputs from a zod schema: a valid input with one value replaced. */
import fc from 'fast-check';
import { z } from 'zod';
import { encodeCursor } from '../../src/infra/database/cursor';

/** Another seed explores other inputs: BAD_INPUT_SEED=2 npx vitest run apps/server/test/bad-input */
export const SEED = Number(process.env.BAD_INPUT_SEED ?? 1);
const SAMPLE_COUNT = 250;
const MAX_ACCEPTED_COUNT = 20;
const MAX_REFUSED_COUNT = 4;

const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';
const NUMBERS = [0, -1, 0.5, 1e-9, 2 ** 15, 2 ** 31 - 1, 2 ** 31, Number.MAX_SAFE_INTEGER, -(2 ** 53), 1e308];
const STRINGS = [
  ...['', ' ', '\0', '\uD800', '\u200B', '\u202E', '\r\n', 'e\u0301', 'ﷺ'.repeat(24), '👨‍👩‍👧‍👦'],
  ...['%', '_', '\\', "'", '"', '#', '@', '&|!:*()', '<b>', '../..', '__proto__', 'constructor', 'null', 'NaN'],
  ...['0000-01-01', '2023-02-29', '9999-12-31', '0000-01', '9999-12', '0000-01-01T00:00:00Z', '9999-12-31T23:59:59Z'],
  ...['http://', 'https://\0.example.com', 'https://example.com/\0', 'a\0@example.com', 'a'.repeat(3000)],
];
const DEEP_ARRAY = JSON.parse('['.repeat(1000) + ']'.repeat(1000));

export const badString = fc.oneof(
  { weight: 2, arbitrary: fc.constantFrom('a\0b', 'a\uDFFFb') },
  { weight: 4, arbitrary: fc.constantFrom(...STRINGS) },
  fc.string({ unit: 'binary' }),
  fc.string({ unit: fc.constantFrom(...STRINGS) }),
);
const badNumber = fc.constantFrom(...NUMBERS);
const wrongType = fc.constantFrom(undefined, null, true, 1, 'text', [], [null], {}, { length: 1 }, DEEP_ARRAY);
const cursorValue = fc.oneof(badNumber, badString, fc.constantFrom(...STRINGS.filter((text) => text.endsWith('Z'))));
export const badCursor = fc
  .oneof(cursorValue, fc.tuple(cursorValue, fc.constant(UNKNOWN_ID)), fc.jsonValue({ maxDepth: 2 }))
  .map(encodeCursor);

function getAlternatives(schema) {
  return schema.anyOf ?? schema.oneOf;
}

function mapProperties({ properties = {} }, createValue) {
  return Object.fromEntries(Object.entries(properties).map(([name, schema]) => [name, createValue(schema, name)]));
}

/** Keeps what `example` has, and generates the rest. `ids` are existing resources. */
function createValidValue(schema, example, ids: string[]) {
  if (example !== undefined) return fc.constant(example);
  const alternatives = getAlternatives(schema);
  if (alternatives) return fc.oneof(...alternatives.map((option) => createValidValue(option, undefined, ids)));
  if (schema.enum || 'const' in schema) return fc.constantFrom(...(schema.enum ?? [schema.const]));
  if (schema.format === 'uuid') return fc.oneof({ weight: 4, arbitrary: fc.constantFrom(...ids) }, fc.uuid());
  switch (schema.type) {
    case 'object':
      return fc.record(
        mapProperties(schema, (property) => createValidValue(property, undefined, ids)),
        { requiredKeys: schema.required ?? [], noNullPrototype: true },
      );
    case 'array':
      return fc.array(createValidValue(schema.items ?? {}, undefined, ids), {
        minLength: schema.minItems,
        size: 'xsmall',
      });
    case 'integer':
    case 'number':
      return fc.constantFrom(schema.minimum ?? 1, schema.maximum ?? 1, 1);
    case 'boolean':
      return fc.boolean();
    default:
      return fc.constant('text');
  }
}

function createChangedValue(schema, example, ids: string[]) {
  const alternatives = getAlternatives(schema);
  if (alternatives) return fc.oneof(...alternatives.map((option) => createChangedValue(option, example, ids)));
  if (schema.items) return createChangedValue(schema.items, example?.[0], ids).map((item) => [item]);

  const changes = Object.entries(schema.properties ?? {}).map(([name, property]) => {
    const value = name === 'cursor' ? badCursor : createChangedValue(property, example?.[name], ids);
    return fc.record({ [name]: fc.oneof({ weight: 5, arbitrary: value }, wrongType) });
  });
  if (changes.length > 0) {
    const validValue = createValidValue(schema, example, ids);
    return fc.tuple(validValue, fc.oneof(...changes)).map(([value, change]) => ({ ...value, ...change }));
  }
  const isNumber = schema.type === 'integer' || schema.type === 'number';
  return fc.oneof({ weight: 3, arbitrary: isNumber ? badNumber : badString }, createValidValue(schema, undefined, ids));
}

export function createBadInputArbitrary(schema: z.ZodType, { example = undefined, ids = [UNKNOWN_ID] } = {}) {
  return createChangedValue(z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' }), example, ids);
}

/** JSON.stringify escapes NUL and lone surrogates. */
function hasUnstorableText(input: unknown) {
  return /\\u(0000|d[89a-f])/.test(JSON.stringify(input));
}

/** Prefers inputs that `schema` accepts, because only those reach the services and the database. */
export function sampleBadInputs(schema: z.ZodType, options) {
  const samples = fc.sample(createBadInputArbitrary(schema, options), {
    seed: SEED,
    numRuns: SAMPLE_COUNT,
    unbiased: true,
  });
  const inputs = [...new Map(samples.map((input) => [JSON.stringify(input), input])).values()];
  const acceptedInputs = inputs.filter((input) => schema.safeParse(input).success);
  const refusedInputs = inputs.filter((input) => !acceptedInputs.includes(input));
  // These go first, because some routes store only the first request.
  acceptedInputs.sort((first, second) => Number(hasUnstorableText(second)) - Number(hasUnstorableText(first)));
  return [...refusedInputs.slice(0, MAX_REFUSED_COUNT), ...acceptedInputs.slice(0, MAX_ACCEPTED_COUNT)];
}
