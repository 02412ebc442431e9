export type Language = 'en' | 'fil';

const wordSet = (list: string) => new Set(list.split(/\s+/));

const STOP_WORDS: Record<Language, Set<string>> = {
  en: wordSet(
    `a about after all also am an and another any are as at be because been before being between
     both but by can could did do does during each either for from had has have he her here him his
     how however i if in into is it its just may me might more most much must my no nor not of on
     one only or other our s shall she should so some such than that the their them then there
     these they this those through thus to too upon us very was we were what when where whether
     which while who whom whose why will with would you your`,
  ),
  fil: wordSet(
    `akin aking ako alin aling ang ano anong anu at ay ba bakit bawat bilang dahil daw din dito
     doon gaano gaya habang hanggang hindi iba ibang ilan ilang isa isang ito itong iyan iyon iyong
     ka kailan kami kanila kanilang kanino kaniya kaniyang kanya kanyang kapag kay kaya kayo ko
     kundi kung lahat lamang lang man may mga mo mula na naman namin nang nasa natin nga ng ngunit
     ni nila nito niya niyang noon noong o pa paano para pero po raw rin sa saan si sila sina sino
     sinong siya siyang subalit tayo tulad tungkol upang wala walang yung`,
  ),
};

const WORD = /\d+(?:[.,]\d+)+|[a-z0-9ß-öø-ɏα-ω]+/g;

/** In lower case. Hyphens and apostrophes part words; "1,000" and "7.35" stay whole. */
export function wordsOf(text: string): string[] {
  return text.toLowerCase().match(WORD) ?? [];
}

/** Takes a lower-case word. Reviewers mix both languages, so both count. */
export function isStopWord(word: string): boolean {
  return STOP_WORDS.en.has(word) || STOP_WORDS.fil.has(word);
}

/** The words that carry the meaning. */
export function contentWords(text: string): string[] {
  return wordsOf(text).filter((word) => !isStopWord(word));
}

/**
 * Goes by function words, so Filipino grammar around English terms is Filipino.
 * Null when the text has no such clue, as in a name or a bare term.
 */
export function detectLanguage(text: string): Language | null {
  let filipinoLead = 0;
  for (const word of wordsOf(text)) {
    if (STOP_WORDS.fil.has(word)) filipinoLead += 1;
    if (STOP_WORDS.en.has(word)) filipinoLead -= 1;
  }
  if (filipinoLead === 0) return null;
  return filipinoLead > 0 ? 'fil' : 'en';
}
