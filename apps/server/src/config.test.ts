import { expect, test } from 'vitest';
import { readConfig } from './config';

test('needs no setting, and treats an empty one as unset', () => {
  expect(readConfig({ PORT: '', DATABASE_URL: ' ' })).toMatchObject({
    port: 8080,
    host: '127.0.0.1',
    databaseUrl: undefined,
    passwordSignUp: true,
  });
});

test('names every wrong setting in one line', () => {
  expect(() => readConfig({ PORT: 'eighty', MODEL_URL: 'localhost:8000' })).toThrow(
    'PORT must be a whole number from 0 to 65535. MODEL_URL must start with http:// or https://.',
  );
});

test('a public server needs Postgres', () => {
  expect(() => readConfig({ PUBLIC_URL: 'https://study.example' })).toThrow(
    'DATABASE_URL is required',
  );
});

test('the operator can keep password sign-up beside Google', () => {
  expect(readConfig({ GOOGLE_CLIENT_IDS: 'a', PASSWORD_SIGN_UP: 'on' }).passwordSignUp).toBe(true);
});
