import { buildPdf } from '../../../documents/testing/build-pdf';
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

/** Answers as a good model would: about the lecture's fact that it is shown, or else about new ones. */
export function writeLectureCards({ messages }: ModelRequest): string {
  const asked = messages.at(-1)!.text;
  const shown = CAPITALS.filter(([province]) => asked.includes(province));
  const chosen = /new flashcards/.test(asked)
    ? CAPITALS.filter((pair) => !shown.includes(pair)).slice(0, 1)
    : shown;
  const cards = chosen.map(([province, city]) => ({
    front: `What is the capital of ${province}?`,
    back: city,
  }));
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
