import { commentTextSchema, listCommentActions, postTextSchema } from './post';

describe.each([
  { name: 'post', schema: postTextSchema, maxLength: 1000 },
  { name: 'comment', schema: commentTextSchema, maxLength: 500 },
])('$name text', ({ schema, maxLength }) => {
  test('counts code points after trimming', () => {
    expect(schema.safeParse(` ${'🫘'.repeat(maxLength)}\n`).success).toBe(true);
  });

  test('is refused one character past the limit', () => {
    expect(schema.safeParse('a'.repeat(maxLength + 1)).success).toBe(false);
  });

  test('is refused when it holds only whitespace', () => {
    expect(schema.safeParse(' \n').success).toBe(false);
  });
});

test.each([
  { id: 'commenter', role: 'user', expected: ['delete'] },
  { id: 'poster', role: 'user', expected: ['report', 'block', 'delete'] },
  { id: 'reader', role: 'curator', expected: ['report', 'block', 'delete'] },
  { id: 'reader', role: 'user', expected: ['report', 'block'] },
] as const)(
  'a $id with role $role gets the comment actions $expected',
  ({ expected, ...viewer }) => {
    const authorIds = { commentAuthorId: 'commenter', postAuthorId: 'poster' };

    expect(listCommentActions(viewer, authorIds)).toEqual(expected);
  },
);
