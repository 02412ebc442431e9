import type { Flashcard } from '@flashcard-quiz/client/study/flashcard-queue';
import { mdiFormatQuoteClose } from '@mdi/js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet } from 'react-native';
import { useExplain } from '@/data/use-explain';
import { useAnnouncement } from '@/platform/use-announcement';
import { Appear } from '@/ui/appear';
import { Button } from '@/ui/button';
import { CardText } from '@/ui/card-text';
import { Column, Row } from '@/ui/layout';
import { SourceSheet } from '@/ui/source-sheet';
import { Text } from '@/ui/text';
import { radius, space, TOUCH_TARGET, useColors, useIsWide } from '@/ui/theme';
import { WeaveBand } from '@/ui/weave';

interface Props {
  deckId: string;
  card: Flashcard;
  flips: number;
  backFirst: boolean;
  showsHint: boolean;
  onFlip: () => void;
}

/** Only the side that faces the student exists, so the other can neither flash nor be read out. */
export function CardFace({ deckId, card, flips, backFirst, showsHint, onFlip }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const wide = useIsWide();
  const [showsSource, setShowsSource] = useState(false);
  const explain = useExplain(deckId, card.id);

  const isAnswer = flips % 2 === 1;
  const side = isAnswer === backFirst ? 'front' : 'back';
  useAnnouncement(card[side]);

  const border = isAnswer ? colors.accent : colors.rule;
  return (
    <Appear
      motion={flips === 0 ? 'rise' : 'flip'}
      style={[styles.card, { backgroundColor: colors.surface, borderColor: border }]}
    >
      <WeaveBand seed={deckId} />
      <ScrollView contentContainerStyle={styles.fill}>
        <Pressable role="button" onPress={onFlip} style={[styles.face, wide && styles.wideFace]}>
          <Text variant="label" color={isAnswer ? 'accent' : 'quiet'}>
            {t(`flashcards.${side}`)}
          </Text>
          <Column justify="center" style={styles.fill}>
            <CardText text={card[side]} />
          </Column>
          <Text variant="caption" color="quiet" centered aria-hidden style={styles.hint}>
            {showsHint && !wide && t(flips > 0 ? 'flashcards.swipeToRate' : 'flashcards.tapToFlip')}
          </Text>
        </Pressable>
      </ScrollView>
      {(explain || card.sourceQuote) && (
        <Row justify="center" gap="none" wrap style={styles.links}>
          {flips > 0 && explain && <Button kind="plain" {...explain} />}
          {flips > 0 && card.sourceQuote ? (
            <Button
              kind="plain"
              icon={mdiFormatQuoteClose}
              label={t('source.open')}
              onPress={() => setShowsSource(true)}
            />
          ) : null}
        </Row>
      )}
      {showsSource && (
        <SourceSheet
          quote={card.sourceQuote ?? ''}
          page={card.sourcePage}
          onClose={() => setShowsSource(false)}
        />
      )}
    </Appear>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, borderWidth: 1, borderRadius: radius.card, overflow: 'hidden' },
  fill: { flexGrow: 1 },
  face: { flexGrow: 1, gap: space.sm, margin: 6, padding: space.md, userSelect: 'none' },
  wideFace: { paddingHorizontal: space.xxl },
  hint: { minHeight: 20 },
  links: { minHeight: TOUCH_TARGET },
});
