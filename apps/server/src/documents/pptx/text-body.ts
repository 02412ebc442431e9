import { BULLET, cleanText, shiftDigits } from '../clean-text';
import { child, children, isTrue, type XmlElement } from './xml';

const BULLET_SETTINGS = ['buNone', 'buChar', 'buAutoNum', 'buBlip'];

/** A shape's paragraphs as lines. `listStyles` are those it inherits, nearest first. */
export function textLines(body: XmlElement | undefined, listStyles: XmlElement[] = []): string[] {
  const styles = [child(body, 'lstStyle'), ...listStyles];
  return children(body, 'p').flatMap((paragraph) => {
    // A manual break before a small letter only wraps the sentence.
    const lines = inlineText(paragraph)
      .split(/\n(?! ?\p{Ll})/u)
      .map(cleanText)
      .filter(Boolean);
    const [first, ...rest] = lines;
    if (!first || first.startsWith(BULLET) || !hasBullet(paragraph, styles)) return lines;
    return [BULLET + first, ...rest];
  });
}

/** One line a row. A cell that is merged downwards is repeated, so that each row stands alone. */
export function tableLines(table: XmlElement): string[] {
  let above: string[] = [];
  return children(table, 'tr').flatMap((row) => {
    above = children(row, 'tc').map((cell, column) => {
      if (isTrue(cell.attributes.vMerge)) return above[column] ?? '';
      return isTrue(cell.attributes.hMerge) ? '' : textLines(child(cell, 'txBody')).join(' ');
    });
    return above.some(Boolean) ? [above.join('\t')] : [];
  });
}

function hasBullet(paragraph: XmlElement, listStyles: (XmlElement | undefined)[]): boolean {
  const own = child(paragraph, 'pPr');
  const level = `lvl${Number(own?.attributes.lvl ?? 0) + 1}pPr`;
  const setting = [own, ...listStyles.map((style) => child(style, level))]
    .flatMap((properties) => properties?.children ?? [])
    .find((property) => BULLET_SETTINGS.includes(property.name));
  return setting !== undefined && setting.name !== 'buNone';
}

function inlineText(element: XmlElement): string {
  const texts = element.children.map(inlineText);
  const inner = texts.join('');
  const textsOf = (name: string) => texts.filter((_, at) => element.children[at]?.name === name);
  const textOf = (name: string) => textsOf(name).join('');

  switch (element.name) {
    case 't':
      return element.text;
    case 'br':
      return '\n';
    case 'fld':
      return element.attributes.type === 'slidenum' ? '' : inner;
    case 'Fallback':
      return '';
    case 'r': {
      const rise = parseFloat(child(element, 'rPr')?.attributes.baseline ?? '0');
      return rise ? shiftDigits(inner, rise > 0 ? 'raised' : 'lowered') : inner;
    }
    // The rest are parts of equations, whose meaning is in their layout.
    case 'f':
      return `${grouped(textOf('num'))}/${grouped(textOf('den'))}`;
    case 'sup':
      return inner && `^${grouped(inner)}`;
    case 'sub':
      return shiftDigits(inner, 'lowered');
    case 'rad':
      return `${shiftDigits(textOf('deg'), 'raised')}√${grouped(textOf('e'))}`;
    case 'd':
      return `(${textsOf('e').join(', ')})`;
    default:
      return inner;
  }
}

function grouped(operand: string): string {
  return /^(?:\d+|.)$/u.test(operand) ? operand : `(${operand})`;
}
