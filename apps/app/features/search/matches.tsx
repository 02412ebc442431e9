import { searchWords } from '@flashcard-quiz/client/library/search';
import { fold } from '@flashcard-quiz/core/text/fold';
import { Text } from 'react-native';
import { useColors } from '@/ui/theme';

// Words and the spaces between them. A match further in would be cut off by the row.
const PIECES_BEFORE_MATCH = 16;

/** A card's side with the words that matched marked. */
export function Matches({ text, sought }: { text: string; sought: string }) {
  const colors = useColors();
  const words = searchWords(sought);
  const matches = (piece: string) => words.some((word) => fold(piece).includes(word));
  const pieces = text.split(/(\s+)/);
  const start = Math.max(0, pieces.findIndex(matches) - PIECES_BEFORE_MATCH);

  return (
    <>
      {start > 0 && '… '}
      {pieces.slice(start).map((piece, index) =>
        matches(piece) ? (
          <Text key={index} style={{ backgroundColor: colors.accentWash, color: colors.accent }}>
            {piece}
          </Text>
        ) : (
          piece
        ),
      )}
    </>
  );
}
