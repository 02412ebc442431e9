import { mdiArrowLeft } from '@mdi/js';
import type { Href } from 'expo-router';
import { use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePageTitle } from '@/platform/use-page-title';
import { IconButton } from './button';
import { goBack } from './go-back';
import { Column, Row } from './layout';
import { StatusSlot } from './status-slot';
import { Heading } from './text';
import { CONTENT_WIDTH, space, useColors, useIsWide } from './theme';

interface Props {
  title: string;
  /** The content shows the title itself, so the bar leaves it out. */
  titleInContent?: boolean;
  /** Where Back leads when there is no history. Tabs have none. */
  parent?: Href;
  actions?: ReactNode;
  /** Stays under the thumb and above the keyboard. */
  footer?: ReactNode;
  /** Off where the content is a list that scrolls by itself. */
  scrolls?: boolean;
  children: ReactNode;
}

/** Centres content and bounds its width. Lists use it as their content container's style. */
export const pageColumn = {
  width: '100%',
  maxWidth: CONTENT_WIDTH,
  alignSelf: 'center',
  // Longhands, because on the web an inline shorthand would override a style sheet's sides.
  paddingLeft: space.lg,
  paddingRight: space.lg,
} as const;

export function Screen({
  title,
  titleInContent,
  parent,
  actions,
  footer,
  scrolls = true,
  children,
}: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const wide = useIsWide();
  const insets = useSafeAreaInsets();
  const status = use(StatusSlot);
  usePageTitle(title);

  const aboveTabBar = !parent && !wide;
  const safeArea = {
    paddingTop: insets.top + (wide ? space.lg : 0),
    paddingBottom: aboveTabBar ? 0 : insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <View role="main" style={[styles.fill, safeArea, { backgroundColor: colors.ground }]}>
        <Row gap="none" style={[styles.header, parent && styles.headerWithBack]}>
          {parent && (
            <IconButton
              icon={mdiArrowLeft}
              label={t('common.back')}
              onPress={() => goBack(parent)}
            />
          )}
          <Column grow>
            {!titleInContent && (
              <Heading level={1} variant={parent ? 'heading' : 'title'} numberOfLines={1}>
                {title}
              </Heading>
            )}
          </Column>
          {aboveTabBar && status}
          {actions}
        </Row>
        {scrolls ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[pageColumn, styles.content]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer && (
          <Column gap="sm" style={[pageColumn, styles.footer, wide && styles.wideFooter]}>
            {footer}
          </Column>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { ...pageColumn, minHeight: 64, paddingRight: space.xs },
  headerWithBack: { paddingLeft: space.xs },
  content: { flexGrow: 1, gap: space.xl, paddingTop: space.xs, paddingBottom: space.xl },
  footer: { paddingVertical: space.md },
  wideFooter: { paddingBottom: space.xl },
});
