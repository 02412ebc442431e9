import { mdiClose } from '@mdi/js';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './button';
import { Row } from './layout';
import { Heading } from './text';
import { radius, space, useColors, useIsWide } from './theme';

interface Props {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/**
 * A bottom sheet on a phone and a dialog on a laptop, open for as long as it is rendered.
 * React Native's Modal brings the focus trap, Escape and Android's Back, which Paper's lacks.
 */
export function Sheet({ title, onClose, children }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const wide = useIsWide();
  const insets = useSafeAreaInsets();

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
      aria-label={title}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.frame, { justifyContent: wide ? 'center' : 'flex-end' }]}
      >
        <View
          style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
        />
        <View
          style={[
            styles.sheet,
            wide && styles.dialog,
            { backgroundColor: colors.surface, paddingBottom: insets.bottom },
          ]}
        >
          <Row justify="space-between" style={styles.header}>
            <Heading numberOfLines={2}>{title}</Heading>
            <IconButton icon={mdiClose} label={t('common.close')} onPress={onClose} />
          </Row>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, alignItems: 'center' },
  sheet: {
    width: '100%',
    maxWidth: 520,
    maxHeight: '90%',
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  dialog: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
  header: { paddingStart: space.lg, paddingEnd: space.xs, paddingTop: space.sm },
  content: { gap: space.lg, padding: space.lg, paddingTop: space.xs },
});
