import { SaxesParser } from 'saxes';
import { DocumentError } from '../document-error';
import { DOCUMENT_LIMITS } from '../document-limits';

/** Writers choose their own prefixes, so `p:sp` is named "sp" and the attribute `r:id` is ":id". */
export interface XmlElement {
  name: string;
  attributes: Record<string, string | undefined>;
  children: XmlElement[];
  text: string;
}

/** Returns the root element. saxes expands no entities that a document declares. */
export function parseXml(source: string): XmlElement {
  const open: XmlElement[] = [];
  let root: XmlElement | undefined;
  const addText = (text: string) => {
    const element = open.at(-1);
    if (element) element.text += text;
  };

  const parser = new SaxesParser({ position: false, xmlns: false });
  parser.on('opentag', (tag) => {
    const name = tag.name.slice(tag.name.indexOf(':') + 1);
    const element: XmlElement = { name, attributes: {}, children: [], text: '' };
    for (const [key, value] of Object.entries(tag.attributes)) {
      element.attributes[key.slice(Math.max(0, key.indexOf(':')))] = value;
    }
    root ??= element;
    open.at(-1)?.children.push(element);
    if (open.push(element) > DOCUMENT_LIMITS.xmlDepth) throw new DocumentError('file_too_complex');
  });
  parser.on('closetag', () => open.pop());
  parser.on('text', addText);
  parser.on('cdata', addText);
  parser.write(source).close();

  if (!root) throw new DocumentError('file_damaged');
  return root;
}

/** Follows the first child of each name in turn. */
export function child(parent: XmlElement | undefined, ...path: string[]): XmlElement | undefined {
  return path.reduce(
    (element, name) => element?.children.find((each) => each.name === name),
    parent,
  );
}

export function children(parent: XmlElement | undefined, name: string): XmlElement[] {
  return parent?.children.filter((each) => each.name === name) ?? [];
}

export function isTrue(value: string | undefined): boolean {
  return value === '1' || value === 'true';
}
