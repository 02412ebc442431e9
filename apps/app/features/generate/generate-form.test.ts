import { BLANK_FORM, checkForm, requestOf, titleOf } from './generate-form';

const file = { id: 'f', status: 'parsed', kind: 'pdf', pages: 12, name: 'cell_biology-2.pdf' };
const form = (values) => ({ ...BLANK_FORM, ...values });
const faultsOf = (values) => Object.keys(checkForm(form(values), undefined, {}).errors);

test('only the chosen source and the count are checked', () => {
  expect(faultsOf({ source: 'topic', topic: 'ab', count: '51' })).toEqual(['topic', 'count']);
  expect(faultsOf({ source: 'notes', notes: 'Text' })).toEqual([]);
  expect(faultsOf({ source: 'file' })).toEqual(['file']);
  expect(faultsOf({ source: 'file', file, from: '9', to: '13' })).toEqual(['to']);
});

test('a blank end of the page range is the end of the file', () => {
  expect(requestOf(form({ source: 'file', file, from: '9' })).pages).toEqual({ from: 9, to: 12 });
});

test('the title comes from the file, the topic or the heading of the notes', () => {
  expect(titleOf(form({ source: 'file', file }))).toBe('Cell biology 2');
  expect(titleOf(form({ topic: ' pH  scale' }))).toBe('pH scale');
  expect(titleOf(form({ source: 'notes', notes: '# Pandiwa\nAng pandiwa ay…' }))).toBe('Pandiwa');
  expect(titleOf(form({ source: 'notes', notes: 'Osmosis: water moves' }))).toBe('');
});
