import { expect, test } from 'vitest';
import { contentWords, detectLanguage } from './language';

test.each([
  ['Ang pandiwa ay salitang nagsasaad ng kilos.', 'fil'],
  ['Ano ang function ng mitochondria?', 'fil'],
  ['Who wrote "Sa Aking Kabata" and when was it printed?', 'en'],
  ['The heart has four chambers.', 'en'],
  ['Apolinario Mabini', null],
])('%s is %s', (text, language) => {
  expect(detectLanguage(text)).toBe(language);
});

test('content words leave out function words and keep numbers whole', () => {
  expect(contentWords('Ang pH of Las Piñas is 7.35.')).toEqual(['ph', 'las', 'piñas', '7.35']);
});
