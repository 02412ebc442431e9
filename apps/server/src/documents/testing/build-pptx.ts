import { strToU8, zipSync } from 'fflate';

export interface PptxSlide {
  title?: string;
  bullets?: string[];
  table?: string[][];
  notes?: string;
  hidden?: boolean;
  /** More shapes, as XML. */
  shapes?: string;
  /** The content of a SmartArt data model, as XML. */
  smartArt?: string;
}

const SCHEMAS = 'http://schemas.openxmlformats.org';
const NAMESPACES = `xmlns:p="${SCHEMAS}/presentationml/2006/main"
  xmlns:a="${SCHEMAS}/drawingml/2006/main" xmlns:dgm="${SCHEMAS}/drawingml/2006/diagram"
  xmlns:r="${SCHEMAS}/officeDocument/2006/relationships"`;

const escape = (text: string) => text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');

export const paragraph = (text: string, properties = '') =>
  `<a:p><a:pPr>${properties}</a:pPr><a:r><a:t>${escape(text)}</a:t></a:r></a:p>`;

/** Slides are 1000 by 750 units. */
export const place = (x: number, y: number, width = 200, height = 40) =>
  `<a:off x="${x}" y="${y}"/><a:ext cx="${width}" cy="${height}"/>`;

export function textBox(paragraphs: string, position: string, placeholder?: string): string {
  return `<p:sp>
    <p:nvSpPr><p:nvPr>${placeholder ? `<p:ph type="${placeholder}"/>` : ''}</p:nvPr></p:nvSpPr>
    <p:spPr><a:xfrm>${position}</a:xfrm></p:spPr><p:txBody>${paragraphs}</p:txBody></p:sp>`;
}

const frame = (graphic: string) =>
  `<p:graphicFrame><p:nvGraphicFramePr/><p:xfrm>${place(50, 400, 900, 200)}</p:xfrm>
    <a:graphic><a:graphicData>${graphic}</a:graphicData></a:graphic></p:graphicFrame>`;

const tree = (shapes: string) => `<p:cSld><p:spTree>${shapes}</p:spTree></p:cSld>`;

function links(targets: [type: string, target: string][]): string {
  const each = targets.map(
    ([type, target], index) =>
      `<Relationship Id="rId${index}" Target="${target}"
        Type="${SCHEMAS}/officeDocument/2006/relationships/${type}"/>`,
  );
  return `<Relationships>${each.join('')}</Relationships>`;
}

function slideXml({ title, bullets, table, hidden, shapes, smartArt }: PptxSlide): string {
  const cell = (text: string) => `<a:tc><a:txBody>${paragraph(text)}</a:txBody></a:tc>`;
  const rows = table?.map((row) => `<a:tr>${row.map(cell).join('')}</a:tr>`).join('');
  const items = bullets?.map((text) => paragraph(text, '<a:buChar char="•"/>')).join('');
  const content = [
    shapes,
    rows && frame(`<a:tbl>${rows}</a:tbl>`),
    smartArt && frame('<dgm:relIds r:dm="rId0"/>'),
    items && textBox(items, place(50, 150, 900, 200), 'body'),
    title && textBox(paragraph(title), place(50, 30, 900, 80), 'title'),
  ];
  return `<p:sld ${NAMESPACES} show="${hidden ? 0 : 1}">${tree(content.join(''))}</p:sld>`;
}

/** The least that our reader needs; PowerPoint itself wants more. `replace` overrides parts. */
export function buildPptx(slides: PptxSlide[], replace: Record<string, string> = {}): Buffer {
  const ids = slides.map((_, index) => `<p:sldId id="${256 + index}" r:id="rId${index}"/>`);
  const parts: Record<string, string> = {
    '_rels/.rels': links([['officeDocument', 'ppt/presentation.xml']]),
    'ppt/presentation.xml': `<p:presentation ${NAMESPACES}>
      <p:sldIdLst>${ids.join('')}</p:sldIdLst><p:sldSz cx="1000" cy="750"/></p:presentation>`,
    'ppt/_rels/presentation.xml.rels': links(
      slides.map((_, index) => ['slide', `slides/slide${index + 1}.xml`]),
    ),
  };
  for (const [index, slide] of slides.entries()) {
    const number = index + 1;
    const notes = textBox(paragraph(slide.notes ?? ''), place(0, 0), 'body');
    parts[`ppt/slides/slide${number}.xml`] = slideXml(slide);
    parts[`ppt/notesSlides/notes${number}.xml`] = `<p:notes ${NAMESPACES}>${tree(notes)}</p:notes>`;
    parts[`ppt/diagrams/data${number}.xml`] =
      `<dgm:dataModel ${NAMESPACES}>${slide.smartArt ?? ''}</dgm:dataModel>`;
    parts[`ppt/slides/_rels/slide${number}.xml.rels`] = links([
      ['diagramData', `../diagrams/data${number}.xml`],
      ['notesSlide', `../notesSlides/notes${number}.xml`],
    ]);
  }
  const files = Object.entries({ ...parts, ...replace }).map(([name, xml]) => [name, strToU8(xml)]);
  return Buffer.from(zipSync(Object.fromEntries(files), { level: 1 }));
}
