import { z } from 'zod';

import { CommandError, getErrorCode, parseRequest } from './errors';

test('getErrorCode returns the code of a CommandError', () => {
  expect(getErrorCode(new CommandError('banned'))).toBe('banned');
});

test.each([new Error('Failed'), { code: 'ECONNRESET' }, undefined])(
  'getErrorCode treats %p as serverFailed',
  (error) => {
    expect(getErrorCode(error)).toBe('serverFailed');
  },
);

test('parseRequest throws the code that a schema names', () => {
  expect(() => parseRequest(z.email('emailInvalid'), 'mom')).toThrow(
    expect.objectContaining({ code: 'emailInvalid' }),
  );
});

test('parseRequest names an invalid field without quoting its value', () => {
  expect(() => parseRequest(z.object({ age: z.number() }), { age: 'private' })).toThrow(
    expect.objectContaining({ code: 'invalidRequest', message: 'Invalid request fields: age.' }),
  );
});
