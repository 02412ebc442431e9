import { buildPdf } from '../../../documents/testing/build-pdf';
import { noteIn, writeQuestion } from '../../../generation/testing/write-question';
import type { ModelRequest } from '../../../text-model/text-model';

const CAPITALS = Object.entries({
  Albay: 'Legazpi',
  Aklan: 'Kalibo',
  Bataan: 'Balanga',
  Batanes: 'Basco',
  Bohol: 'Tagbilaran',
  Bukidnon: 'Malaybalay',
  Bulacan: 'Malolos',
  Cagayan: 'Tuguegarao',
  Camiguin: 'Mambajao',
  Capiz: 'Roxas',
  Catanduanes: 'Virac',
  Guimaras: 'Jordan',
  Ifugao: 'Lagawe',
  Isabela: 'Ilagan',
  Kalinga: 'Tabuk',
  Leyte: 'Tacloban',
  Marinduque: 'Boac',
  Pangasinan: 'Lingayen',
  Quezon: 'Lucena',
  Rizal: 'Antipolo',
  Samar: 'Catbalogan',
  Sulu: 'Jolo',
  Zambales: 'Iba',
  Abra: 'Bangued',
});

const FACTS = CAPITALS.map(([province, city]) => `${city} is the capital of ${province}.`);

export const LECTURE_NOTES = FACTS.join('\n');

/** Twelve pages of two facts each. */
export const lecturePdf = () =>
  buildPdf(Array.from({ length: 12 }, (_, page) => `${FACTS[page * 2]}\n\n${FACTS[page * 2 + 1]}`));

/** Answers as a good model would: one question on a note, or one more card on a topic. */
export function writeLectureCards(request: ModelRequest): string {
  const asked = noteIn(request);
  if (!asked.startsWith('Topic:')) return writeQuestion(request);
  const cards = CAPITALS.filter(([province]) => !asked.includes(province))
    .slice(0, 1)
    .map(([province, city]) => ({ front: `What is the capital of ${province}?`, back: city }));
  return JSON.stringify({ cards });
}

/** A script that writes `cards` cards and then waits until `resume` is called. */
export function pauseAfter(cards: number) {
  let resume!: () => void;
  const resumed = new Promise<void>((resolve) => (resume = resolve));
  let calls = 0;
  async function script(request: ModelRequest) {
    if (calls++ >= cards) await resumed;
    return writeLectureCards(request);
  }
  return { script, resume };
}
