import fc from 'fast-check';
import { expect, it } from 'vitest';
import { breakSpecialTokens, removeTokenBreaks } from './special-tokens';

const MARKERS = [
  '<|im_start|>',
  '<|turn>',
  '<turn|>',
  '<|"|>',
  '<start_of_turn>',
  '<｜User｜>',
  '</s>',
  '<think>',
  '[INST]',
  '[/SYSTEM_PROMPT]',
];

it('leaves no marker whole, whatever surrounds it, and can be undone', () => {
  const part = fc.oneof(fc.constantFrom(...MARKERS, '<', '>', '|', '[', ']'), fc.string());
  fc.assert(
    fc.property(fc.array(part), (parts) => {
      const broken = breakSpecialTokens(parts.join(''));
      expect(MARKERS.filter((marker) => broken.includes(marker))).toEqual([]);
      expect(removeTokenBreaks(broken)).toBe(parts.join(''));
    }),
  );
});

it.each(['pH < 7.35 or > 7.45', 'SpO2 <90% and HR >100', '[H+] and [OH-] in [1]'])(
  'leaves %s alone',
  (text) => expect(breakSpecialTokens(text)).toBe(text),
);
