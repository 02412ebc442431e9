import { expect, test } from 'vitest';
import { fold } from './fold';

test('ignores case, Latin accents and spacing', () => {
  expect(fold('  Las\u00a0PIÑAS \n')).toBe('las pinas');
});

test.each(['≠', 'ᜊᜒ', 'がき', 'й'])('keeps the marks of %s', (text) => {
  expect(fold(text)).toBe(text);
});
