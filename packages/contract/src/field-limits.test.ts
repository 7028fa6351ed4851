import { describe, expect, it } from 'vitest';
import { commentTextSchema } from './comments';
import { newListingSchema } from './shop';
import { handleSchema, userUpdateSchema } from './users';
import { captionSchema } from './videos';

const createText = (length: number) => 'a'.repeat(length);
const createLinks = (length: number) => Array(length).fill('example.com');

describe.each([
  ['a caption', 2200, captionSchema, createText],
  ['a comment', 300, commentTextSchema, createText],
  ['a handle', 24, handleSchema, createText],
  ['a bio', 80, userUpdateSchema.shape.bio, createText],
  ['a list of profile links', 3, userUpdateSchema.shape.links, createLinks],
  ['a listing title', 80, newListingSchema.shape.title, createText],
])('%s with maxLength=%i', (_title, maxLength, schema, createValue) => {
  it('is accepted at maxLength', () => {
    expect(schema.safeParse(createValue(maxLength)).success).toBe(true);
  });

  it('is refused above maxLength', () => {
    expect(schema.safeParse(createValue(maxLength + 1)).success).toBe(false);
  });
});
