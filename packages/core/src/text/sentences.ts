/** A full stop after one of these never ends a sentence, in English or Filipino. */
const ABBREVIATIONS = new Set(
  `mr mrs ms dr dra prof sr sra jr st sta sto fr gng bb atty engr hon gen col lt capt adm sgt gov
   sen rep pres brgy blg hal pang vs e.g i.e cf approx ca al u.s r.a p.d e.o`.split(/\s+/),
);

/** These are abbreviations only before a number: "No. 10173", but "The answer is no." */
const ABBREVIATIONS_BEFORE_NUMBER = new Set(
  `no nos fig figs eq sec art ch vol p pp ph
   jan feb mar apr jun jul aug sep sept oct nov dec`.split(/\s+/),
);

const POSSIBLE_END = /[.!?]["'”’)\]]{0,3}\s+(?=["'“‘([¿¡]{0,3}[A-ZÀ-ÖØ-Þ0-9₱$])/g;
const LONGEST_ABBREVIATION = 8;

function endsSentence(sentenceSoFar: string, mark: string, next: string): boolean {
  if (mark !== '.') return true;
  if (/^(\d{1,3}|[a-z]|[IVX]{1,4})$/.test(sentenceSoFar)) return false;

  const lastWord = /[^\s("“]*$/.exec(sentenceSoFar.slice(-LONGEST_ABBREVIATION))?.[0] ?? '';
  if (ABBREVIATIONS.has(lastWord.toLowerCase())) return false;
  if (/\d/.test(next) && ABBREVIATIONS_BEFORE_NUMBER.has(lastWord.toLowerCase())) return false;

  const isInitial = /^([A-Z]\.)*[A-Z]$/.test(lastWord);
  const isLetteredName = /\b(vitamin|hepatitis|type|war|group) [A-Z]$/i;
  return !isInitial || isLetteredName.test(sentenceSoFar.slice(-16));
}

function splitLine(line: string): string[] {
  const sentences: string[] = [];
  let start = 0;
  for (const match of line.matchAll(POSSIBLE_END)) {
    const end = match.index + match[0].length;
    if (endsSentence(line.slice(start, match.index), match[0].charAt(0), line.charAt(end))) {
      sentences.push(line.slice(start, end).trim());
      start = end;
    }
  }
  sentences.push(line.slice(start).trim());
  return sentences.filter(Boolean);
}

/** Each sentence is a verbatim, trimmed piece of the text. A line break always ends one. */
export function splitSentences(text: string): string[] {
  return text.split(/[\r\n]+/).flatMap((line) => splitLine(line.trim()));
}
