import { mdiArrowLeft } from '@mdi/js';
import type { Href } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePageTitle } from '@/platform/use-page-title';
import { IconButton } from '@/ui/button';
import { goBack } from '@/ui/go-back';
import { Column, Row } from '@/ui/layout';
import { Heading, Text } from '@/ui/text';
import { space, useColors, useIsWide } from '@/ui/theme';
import { Weave } from '@/ui/weave';
import { Mat } from './mat';

export const FORM_WIDTH = 400;

interface Props {
  title: string;
  intro?: string;
  parent?: Href;
  /** A phone has room for the mat only here, where no keyboard opens. */
  isFirstScreen?: boolean;
  children: ReactNode;
}

export function SignInFrame({ title, intro, parent, isFirstScreen, children }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const wide = useIsWide();
  const insets = useSafeAreaInsets();
  usePageTitle(isFirstScreen ? t('accounts.signIn') : title);

  return (
    <KeyboardAvoidingView
      role="main"
      behavior="padding"
      style={[styles.frame, { backgroundColor: colors.ground }]}
    >
      {wide && (
        <View style={styles.half}>
          <Mat />
        </View>
      )}
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={[styles.half, { marginTop: insets.top }]}
        contentContainerStyle={[
          styles.content,
          wide && styles.centered,
          { paddingBottom: insets.bottom },
        ]}
      >
        {isFirstScreen && !wide && <Mat />}
        <Column gap="lg" style={styles.form}>
          <Row>
            {parent && (
              <IconButton
                icon={mdiArrowLeft}
                label={t('common.back')}
                style={styles.back}
                onPress={() => goBack(parent)}
              />
            )}
            <Weave size={27} />
            <Text variant="strong" color="accent">
              {t('common.appName')}
            </Text>
          </Row>
          <Column gap="sm">
            <Heading level={1} variant={isFirstScreen && wide ? 'display' : 'title'}>
              {title}
            </Heading>
            {intro ? <Text color="quiet">{intro}</Text> : null}
          </Column>
          {children}
        </Column>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, flexDirection: 'row' },
  half: { flex: 1 },
  content: { flexGrow: 1 },
  centered: { justifyContent: 'center' },
  form: {
    width: '100%',
    maxWidth: FORM_WIDTH + 2 * space.lg,
    alignSelf: 'center',
    padding: space.lg,
  },
  back: { marginStart: -space.md },
});
