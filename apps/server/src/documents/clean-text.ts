import { collapseSpaces } from '@flashcard-quiz/core/text/fold';
import { toStorable } from '@flashcard-quiz/core/text/storable';

export const BULLET = '• ';

// Office keeps Symbol and Wingdings characters in the private use area. Losing µ would change a dose.
const SYMBOLS: Record<string, string> = {
  '\uf020': ' ',
  '\uf02b': '+',
  '\uf02d': '−',
  '\uf03c': '<',
  '\uf03d': '=',
  '\uf03e': '>',
  '\uf044': 'Δ',
  '\uf057': 'Ω',
  '\uf061': 'α',
  '\uf062': 'β',
  '\uf064': 'δ',
  '\uf067': 'γ',
  '\uf06c': 'λ',
  '\uf06d': 'µ',
  '\uf070': 'π',
  '\uf071': 'θ',
  '\uf073': 'σ',
  '\uf0a3': '≤',
  '\uf0ad': '↑',
  '\uf0ae': '→',
  '\uf0af': '↓',
  '\uf0b0': '°',
  '\uf0b1': '±',
  '\uf0b3': '≥',
  '\uf0b4': '×',
  '\uf0b8': '÷',
  '\uf0df': '←',
  '\uf0e0': '→',
  '\uf0e1': '↑',
  '\uf0e2': '↓',
  '\uf0e8': '→',
};
const LEADING_BULLET = /^(?:[•◦‣⁃∙·●○■□▪▫◆◇❖►▶▸➢➤➔✓✔❑][ ]?|[-–*\uf021-\uf0ff] )/;
const INVISIBLE = /[\u00ad\u200b\u2060\ufeff\ufffe\uffff\u0080-\u009f]/g;

/** One line of plain, storable text, with any kind of typed bullet written the same way. */
export function cleanText(raw: string): string {
  const plain = collapseSpaces(toStorable(raw.replace(INVISIBLE, '').replace(/\s/g, ' ')))
    .replace(LEADING_BULLET, BULLET)
    .replace(/[\ue000-\uf8ff]/g, (symbol) => SYMBOLS[symbol] ?? '')
    .replace(/[\ufb00-\ufb06]/g, (ligature) => ligature.normalize('NFKC'));
  return collapseSpaces(plain).normalize('NFC');
}

const LEVEL = '0123456789+-−';
const SHIFTED = { raised: '⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻⁻', lowered: '₀₁₂₃₄₅₆₇₈₉₊₋₋' };

/** Keeps 10³ from reading as 103. Letters have no full set of such forms and stay as they are. */
export function shiftDigits(text: string, shift: keyof typeof SHIFTED): string {
  return text.replace(/[\d+−-]/g, (character) => SHIFTED[shift].charAt(LEVEL.indexOf(character)));
}
