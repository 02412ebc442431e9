import { zlibSync } from 'fflate';

/** Text at a point measured from the top left of a US Letter page, in Helvetica. */
export interface PdfText {
  text: string;
  x: number;
  y: number;
  size?: number;
  degrees?: number;
}

/** A string is set line by line from the top. Bytes are the page's content stream. */
type PdfPage = string | PdfText[] | Uint8Array;

const WIN_ANSI: Record<string, string> = { '•': '\x95', '–': '\x96', '—': '\x97', '’': '\x92' };

export function linesAt(x: number, y: number, lines: string[], size = 11): PdfText[] {
  return lines.map((text, index) => ({ text, x, y: y + index * size * 1.25, size }));
}

export function buildPdf(pages: PdfPage[], { landscape = false } = {}): Buffer {
  const [width, height] = landscape ? [792, 612] : [612, 792];
  const kids = pages.map((_, index) => `${4 + index * 2} 0 R`).join(' ');
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    `<< /Type /Pages /Kids [${kids}] /Count ${pages.length} >>`,
    '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica /Encoding /WinAnsiEncoding >>',
    ...pages.flatMap((page, index) => {
      const stream = Buffer.from(zlibSync(contentOf(page, height))).toString('latin1');
      return [
        `<< /Type /Page /Parent 2 0 R /MediaBox [0 0 ${width} ${height}]
            /Resources << /Font << /F1 3 0 R >> >> /Contents ${5 + index * 2} 0 R >>`,
        `<< /Length ${stream.length} /Filter /FlateDecode >>\nstream\n${stream}\nendstream`,
      ];
    }),
  ];

  let file = '%PDF-1.4\n';
  let table = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  for (const [index, object] of objects.entries()) {
    table += `${String(file.length).padStart(10, '0')} 00000 n \n`;
    file += `${index + 1} 0 obj\n${object}\nendobj\n`;
  }
  const trailer = `trailer\n<< /Size ${objects.length + 1} /Root 1 0 R >>`;
  return Buffer.from(`${file}${table}${trailer}\nstartxref\n${file.length}\n%%EOF\n`, 'latin1');
}

function contentOf(page: PdfPage, height: number): Uint8Array {
  if (page instanceof Uint8Array) return page;
  const texts = typeof page === 'string' ? linesAt(50, 140, page.split('\n')) : page;
  const operators = texts.map(({ text, x, y, size = 11, degrees = 0 }) => {
    const cos = Math.cos((degrees * Math.PI) / 180).toFixed(4);
    const sin = Number(Math.sin((degrees * Math.PI) / 180).toFixed(4));
    const escaped = text.replace(/[\\()]/g, '\\$&').replace(/[•–—’]/g, (mark) => WIN_ANSI[mark]!);
    return `BT /F1 ${size} Tf ${cos} ${sin} ${-sin} ${cos} ${x} ${height - y} Tm (${escaped}) Tj ET`;
  });
  return Buffer.from(operators.join('\n'), 'latin1');
}
