import { expect, test } from 'vitest';
import { buildPdf, linesAt } from '../testing/build-pdf';
import { readPdf } from './read-pdf';

async function textsOf(...file: Parameters<typeof buildPdf>) {
  return (await readPdf(buildPdf(...file))).map((page) => page.text);
}
const linesOf = async (page) => (await textsOf([page]))[0]!.split('\n');

test('joins wrapped lines and keeps headings and list items apart', async () => {
  expect(
    await linesOf([
      { text: 'The heart', x: 50, y: 150, size: 18 },
      ...linesAt(50, 180, [
        'The heart is a muscular organ that pumps blood through',
        'the vessels of the body.',
        'Its chambers:',
        '• Two atria, which receive the blood that',
      ]),
      { text: 'Veins bring back', x: 57, y: 235 },
      { text: '• Two ventricles', x: 50, y: 249 },
    ]),
  ).toEqual([
    'The heart',
    'The heart is a muscular organ that pumps blood through the vessels of the body.',
    'Its chambers:',
    '• Two atria, which receive the blood that Veins bring back',
    '• Two ventricles',
  ]);
});

test.each([
  [['Mitosis – division that makes two identical cells', 'Meiosis – division that makes gametes']],
  [['ilog – a large natural stream of flowing water', 'bundok – a mountain']],
  [['Luzon', 'Visayas', 'Mindanao']],
])('leaves the lines of a reviewer as they are: %j', async (lines) => {
  expect(await linesOf(lines.join('\n'))).toEqual(lines);
});

test.each([
  ['photo-', 'synthesis', 'photosynthesis'],
  ['pag-', 'aaral', 'pag-aaral'],
  ['nag-', 'iisa', 'nag-iisa'],
  ['araw-', 'araw', 'araw-araw'],
  ['kasay-', 'sayan', 'kasaysayan'],
  ['self-', 'care', 'self-care'],
  ['COVID-', '19', 'COVID-19'],
  ['cell-mediated or cell-', 'mediated', 'cell-mediated or cell-mediated'],
])('reads %s and %s across lines as %s', async (head, tail, word) => {
  expect(await linesOf(`A long first line that ends with ${head}\n${tail} here.`)).toEqual([
    `A long first line that ends with ${word} here.`,
  ]);
});

const left = [
  'The left column starts here and it',
  'goes on for a line or two until it',
  'comes to a stop at last.',
];
const right = [
  'The right column has its own text',
  'which also runs over some lines',
  'before it too is done.',
];

test.each([
  ['left first', (a, b) => [...a, ...b]],
  ['right first', (a, b) => [...b, ...a]],
  ['straight across', (a, b) => a.flatMap((line, index) => [line, b[index]])],
])('reads two columns in order when drawn %s', async (_name, draw) => {
  expect(await linesOf(draw(linesAt(50, 200, left), linesAt(320, 200, right)))).toEqual([
    left.join(' '),
    right.join(' '),
  ]);
});

test('keeps table rows intact, with wrapped and empty cells', async () => {
  const row = (y, ...cells) => cells.flatMap((lines, at) => linesAt(50 + at * 150, y, lines));
  expect(
    await linesOf([
      { text: 'Active volcanoes', x: 50, y: 184 },
      ...row(200, ['Volcano'], ['Province'], ['Known for']),
      ...row(220, ['Mayon'], ['Albay'], ['Its perfect', 'cone']),
      ...row(255, ['Mount', 'Pinatubo'], [], ['1991']),
      ...row(290, ['Taal'], ['Batangas'], ['Its lake']),
    ]),
  ).toEqual([
    'Active volcanoes',
    'Volcano\tProvince\tKnown for',
    'Mayon\tAlbay\tIts perfect cone',
    'Mount Pinatubo\t\t1991',
    'Taal\tBatangas\tIts lake',
  ]);
});

test('leaves out running heads, page numbers and watermarks', async () => {
  const bodies = ['First page.', 'Second page.', 'Third page.'];
  const pages = bodies.map((text, index) => [
    { text: 'NCM 101 Health Assessment', x: 50, y: 40 },
    { text, x: 50, y: 100 },
    { text: 'DRAFT', x: 200, y: 500, size: 60, degrees: 45 },
    { text: `Page ${index + 1} of 3`, x: 280, y: 760 },
  ]);
  expect(await textsOf(pages)).toEqual(bodies);
});

test('keeps a title that several slides share, and puts it first', async () => {
  const points = ['• Fever and chills', '• A dry cough', '• Loss of smell'];
  const slides = points.map((text) => [
    { text, x: 50, y: 200, size: 20 },
    { text: 'Symptoms', x: 50, y: 60, size: 32 },
  ]);
  expect(await textsOf(slides, { landscape: true })).toEqual(
    points.map((point) => `Symptoms\n${point}`),
  );
});

test('reads a page that is set sideways', async () => {
  const page = ['First line.', 'Second line.'].map((text, index) => ({
    text,
    x: 200 + index * 30,
    y: 600,
    degrees: 90,
  }));
  expect(await linesOf(page)).toEqual(['First line.', 'Second line.']);
});

test('keeps an exponent from changing its number', async () => {
  expect(
    await linesOf([
      { text: 'Count 10', x: 50, y: 200, size: 10 },
      { text: '3', x: 90.7, y: 196, size: 7 },
      { text: 'cells', x: 98, y: 200, size: 10 },
    ]),
  ).toEqual(['Count 10³ cells']);
});
