import { expect, test } from 'vitest';
import { buildPptx, paragraph, place, type PptxSlide, textBox } from '../testing/build-pptx';
import { readPptx } from './read-pptx';

const linesOf = (slide: PptxSlide) => readPptx(buildPptx([slide]))[0]!.text.split('\n');
const label = (text: string, x: number, y: number) => textBox(paragraph(text), place(x, y));

test('reads title, bullets, table rows and notes in that order', () => {
  const table = [
    ['Mayon', 'Albay'],
    ['Taal', 'Batangas'],
  ];
  expect(linesOf({ title: 'Volcanoes', bullets: ['24 active'], table, notes: 'Ask.' })).toEqual([
    'Volcanoes',
    '• 24 active',
    'Mayon\tAlbay',
    'Taal\tBatangas',
    'Ask.',
  ]);
});

test('leaves out hidden slides and keeps the numbers of the rest', () => {
  expect(
    readPptx(buildPptx([{ title: 'A' }, { title: 'B', hidden: true }, { title: 'C' }])),
  ).toEqual([
    { number: 1, text: 'A' },
    { number: 3, text: 'C' },
  ]);
});

test('keeps each column with its heading', () => {
  const shapes =
    label('Veins', 600, 100) +
    label('Arteries', 50, 100) +
    label('To the heart', 600, 160) +
    label('From the heart', 50, 160);
  expect(linesOf({ shapes })).toEqual(['Arteries', 'From the heart', 'Veins', 'To the heart']);
});

test('places shapes through nested groups', () => {
  const group = (y: number, inner: string) => `<p:grpSp><p:nvGrpSpPr/><p:grpSpPr><a:xfrm>
    ${place(0, y)}<a:chOff x="0" y="0"/><a:chExt cx="200" cy="40"/></a:xfrm></p:grpSpPr>
    ${inner}</p:grpSp>`;
  const shapes = group(200, group(200, label('Low', 0, 0))) + label('High', 0, 300);
  expect(linesOf({ shapes })).toEqual(['High', 'Low']);
});

test('reads SmartArt as its outline, even if its links form a loop', () => {
  const node = (id: string) => `<dgm:pt modelId="${id}"><dgm:t>${paragraph(id)}</dgm:t></dgm:pt>`;
  const link = (from, to, order) => `<dgm:cxn srcId="${from}" destId="${to}" srcOrd="${order}"/>`;
  const smartArt = `
    <dgm:ptLst>${['Plan', 'Listen', 'Assess'].map(node).join('')}<dgm:pt modelId="0" type="doc"/></dgm:ptLst>
    <dgm:cxnLst>${link(0, 'Plan', 1)}${link(0, 'Assess', 0)}${link('Assess', 'Listen', 0)}
      ${link('Listen', 0, 0)}</dgm:cxnLst>`;
  expect(linesOf({ smartArt })).toEqual(['Assess', '• Listen', 'Plan']);
});

test('leaves out footers, whether placeholders or text boxes', () => {
  const slides = [1, 2, 3].map((number) => ({
    title: 'Symptoms',
    shapes: textBox(paragraph('1 June'), place(0, 700), 'dt') + label(`NCM ${number}`, 400, 700),
  }));
  expect(readPptx(buildPptx(slides)).map((page) => page.text)).toEqual(Array(3).fill('Symptoms'));
});

test('keeps exponents, symbols and fractions, and cleans the rest', () => {
  const run = (text, rise = 0) => `<a:r><a:rPr baseline="${rise}"/><a:t>${text}</a:t></a:r>`;
  const runs = `<a:p>${run('10')}${run('3', 30000)}${run(' \uf06dg of \ufb01ne\u00a0H')}
    ${run('2', -25000)}${run('O\u007f')}</a:p>
    <a:p><m:f><m:num><m:t>a+b</m:t></m:num><m:den><m:t>2</m:t></m:den></m:f></a:p>`;
  expect(linesOf({ shapes: textBox(runs, place(0, 0)) })).toEqual([
    '10³ µg of fine H₂O',
    '(a+b)/2',
  ]);
});
