import { emailSchema } from './email';

describe('emailSchema', () => {
  it.each([
    ' Maya@Example.com ',
    'ｍａｙａ＠ｅｘａｍｐｌｅ．ｃｏｍ',
    '\u200emaya@example.com',
    'mailto:maya@example.com',
    'Maya Lind <maya@example.com>',
  ])('reads %j as the plain address', (text) => {
    expect(emailSchema.parse(text)).toBe('maya@example.com');
  });

  it.each(['', 'maya', 'maya@example', 'a@example.com, b@example.com', `${'a'.repeat(250)}@b.com`])(
    'refuses %j',
    (text) => {
      expect(emailSchema.safeParse(text).success).toBe(false);
    },
  );
});
