import { emailSchema } from './email';

test.each([
  'Mom@Family.Example',
  ' mom @ family.example\n',
  'mom@family.example.',
  '<mom@family.example>',
  '“mom@family.example”,',
  'mailto:mom@family.example',
  'ｍｏｍ＠ｆａｍｉｌｙ．ｅｘａｍｐｌｅ',
  'mom\u200B@family.example',
])('%j is normalized', (text) => {
  expect(emailSchema.parse(text)).toBe('mom@family.example');
});

test('a plus tag is kept', () => {
  expect(emailSchema.parse('mom+kids@family.example')).toBe('mom+kids@family.example');
});

test('a curly apostrophe becomes a straight one', () => {
  expect(emailSchema.parse('o’neil@family.example')).toBe("o'neil@family.example");
});

test.each([
  '',
  'mom',
  'mom@family',
  'mom@@family.example',
  'josé@family.example',
  'mom@family.example, dad@family.example',
  'mom@family.example\r\nBcc: other@family.example',
])('%j is refused as emailInvalid', (text) => {
  expect(emailSchema.safeParse(text).error.issues[0].message).toBe('emailInvalid');
});

test('an address over 254 characters is refused', () => {
  expect(emailSchema.safeParse(`${'a'.repeat(240)}@family.example`).success).toBe(false);
});
