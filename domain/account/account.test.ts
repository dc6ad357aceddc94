import {
  buildPasswordChangeSchema,
  deletionSchema,
  emailSchema,
  handleSchema,
  normalizeOneTimeCode,
  passwordSchema,
  profileSchema,
} from './account';

test('an e-mail address is trimmed and lowercased', () => {
  expect(emailSchema.parse(' Maya+Coffee@Example.COM ')).toBe('maya+coffee@example.com');
});

test.each(['', 'maya', 'maya@example', 'ma ya@example.com', 'maya@example..com'])(
  'the e-mail address %p is rejected',
  email => {
    expect(emailSchema.safeParse(email).success).toBe(false);
  },
);

test.each([
  { description: '7 characters', password: 'a'.repeat(7), isValid: false },
  { description: '8 characters', password: 'a'.repeat(8), isValid: true },
  { description: '4 surrogate pairs', password: '🫘'.repeat(4), isValid: false },
  { description: '72 bytes', password: 'é'.repeat(36), isValid: true },
  { description: '73 bytes', password: `${'é'.repeat(36)}a`, isValid: false },
])('validity of a password of $description is $isValid', ({ password, isValid }) => {
  expect(passwordSchema.safeParse(password).success).toBe(isValid);
});

test('a password keeps its surrounding spaces', () => {
  expect(passwordSchema.parse(' secret ')).toBe(' secret ');
});

test('currentPassword is required only for an account that has a password', () => {
  const values = { currentPassword: '', newPassword: 'new password' };

  expect(buildPasswordChangeSchema(true).safeParse(values).success).toBe(false);
  expect(buildPasswordChangeSchema(false).safeParse(values).success).toBe(true);
});

test('a handle loses its surrounding spaces and leading @', () => {
  expect(handleSchema.parse(' @Slow_Pour7 ')).toBe('Slow_Pour7');
});

test.each(['ab', '@ab', 'a'.repeat(21), 'slow pour', 'café'])(
  'the handle %p is rejected',
  handle => {
    expect(handleSchema.safeParse(handle).success).toBe(false);
  },
);

test.each(['  ', 'a'.repeat(51)])('the display name %p is rejected', displayName => {
  expect(profileSchema.safeParse({ displayName, handle: 'slow_pour' }).success).toBe(false);
});

test('a pasted one-time code is reduced to its first six digits', () => {
  expect(normalizeOneTimeCode('Code: 012 345, valid for 10 minutes')).toBe('012345');
});

test('the deletion keyword ignores case and surrounding spaces', () => {
  expect(deletionSchema.safeParse({ confirmation: 'Delete ' }).success).toBe(true);
});
