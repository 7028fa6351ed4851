import { expect, it } from 'vitest';
import { z } from 'zod';
import { serverModules } from '../../src/modules';

/** These never reach a text column. */
const UNSTORED_FIELD_PATTERN = /^\/v1\/error-reports | (cursor|realtimeToken)$/;

const inputSchemas = serverModules.flatMap(({ routes = [], events = [] }) => [
  ...routes.flatMap(({ route }) => [route.params, route.query, route.body].map((schema) => [route.path, schema])),
  ...events.map(({ event }) => [event.name, event.payload]),
]);

/** Includes optional and nested fields, which sampled requests can miss. */
function listStringFields([inputName, schema = z.object()]) {
  // zod visits a refined string after the plain string that it derives from, at the same path.
  const fieldsByPath = new Map();
  z.toJSONSchema(schema, {
    io: 'input',
    unrepresentable: 'any',
    override: ({ zodSchema, jsonSchema, path }) => {
      if (jsonSchema.type === 'string')
        fieldsByPath.set(path.join(), { name: `${inputName} ${path.at(-1)}`, schema: zodSchema });
    },
  });
  return [...fieldsByPath.values()];
}

it.each([
  ['NUL', 'a\0b'],
  ['a lone surrogate', 'a\uDFFFb'],
])('refuses %s in every stored string of a request or an event', (_title, text) => {
  const storedFields = inputSchemas.flatMap(listStringFields).filter(({ name }) => !UNSTORED_FIELD_PATTERN.test(name));

  expect(storedFields.map(({ name }) => name)).toContain('/v1/reports note');
  expect(storedFields.filter(({ schema }) => schema.safeParse(text).success).map(({ name }) => name)).toEqual([]);
});
