import { fold } from '../text/fold';
import { LETTERS } from './answer-key';

const WORDS = new RegExp(`[${LETTERS}]{3,}`, 'g');

const COMMON_WORDS = new Set(
  `about above according after again against all also although among and another any are because
  been before being below between both but called can could different does during each either
  especially for from generally had has have how however include includes including into its itself
  known may more most must not often once one only other our out over refers should some someone
  something such than that the their them themselves then there therefore these they this those
  through throughout under until upon used uses using usually various very was were what when where
  whether which while who whom whose why will with within without would you your
  ang ano anong bakit bawat dahil din habang hanggang hindi iba isa isang ito iyon kanilang kanyang
  kapag kay kung lamang mga mula nang ngunit nila nito niya noong paano pamamagitan para rin saan
  sila sino siya subalit tawag tulad tumutukoy tungkol upang`.split(/\s+/),
);

/** The folded words that say what a text is about, in English or Filipino. */
export function contentWords(text: string): string[] {
  return (fold(text).match(WORDS) ?? []).filter((word) => !COMMON_WORDS.has(word));
}
