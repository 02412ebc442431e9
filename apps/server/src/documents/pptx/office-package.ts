import { posix } from 'node:path';
import { unzipSync } from 'fflate';
import { createBudget } from '../budget';
import { DocumentError } from '../document-error';
import { DOCUMENT_LIMITS } from '../document-limits';
import { children, parseXml, type XmlElement } from './xml';

/** One XML file inside an Office document, and the way to those it refers to. */
export interface Part {
  readXml(): XmlElement;
  linkedById(id: string | undefined): Part | undefined;
  /** Takes the last segment of a relationship's type, such as "notesSlide". */
  linkedByType(type: string): Part | undefined;
}

/** Returns the main part, if the zip is an Office document. Pictures and media are not inflated. */
export function openOfficePackage(file: Uint8Array): Part | undefined {
  const spendBytes = createBudget(DOCUMENT_LIMITS.inflatedBytes);
  const entries = unzipSync(file, {
    filter: ({ name, size, originalSize }) => {
      if (!/\.(?:xml|rels)$/i.test(name)) return false;
      // fflate writes no more than the declared size, so a false one cannot get past this.
      spendBytes(Math.max(size, originalSize));
      return true;
    },
  });
  const files = new Map(Object.entries(entries).map(([name, data]) => [name.toLowerCase(), data]));
  const parts = new Map<string, Part>();

  const readXml = (path: string) => {
    const data = files.get(path);
    if (!data) throw new DocumentError('file_damaged');
    return parseXml(new TextDecoder().decode(data));
  };

  const partAt = (path: string): Part => {
    const known = parts.get(path);
    if (known) return known;

    const folder = posix.dirname(path);
    const linksPath = posix.join(folder, '_rels', `${posix.basename(path)}.rels`);
    const links = files.has(linksPath) ? children(readXml(linksPath), 'Relationship') : [];
    const follow = (link: XmlElement | undefined) => {
      const target = link?.attributes.Target?.toLowerCase();
      return target ? partAt(posix.resolve('/', folder, target).slice(1)) : undefined;
    };
    const part: Part = {
      readXml: () => readXml(path),
      linkedById: (id) => follow(links.find((link) => link.attributes.Id === id)),
      linkedByType: (type) =>
        follow(links.find((link) => link.attributes.Type?.endsWith(`/${type}`))),
    };
    parts.set(path, part);
    return part;
  };

  return partAt('').linkedByType('officeDocument');
}
