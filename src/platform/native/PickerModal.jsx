import { useTranslation } from 'react-i18next';
import { Button, Modal, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, radii, sizes, spacing, useTheme } from '../../theme';

/**
 * The panel around an iOS picker wheel. It is a native modal because the pan gesture of a `Sheet`
 * activates before the wheel's own, and cannot be disabled.
 */
export function PickerModal({ onConfirm, onCancel, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <Modal transparent animationType="fade" onRequestClose={onCancel}>
      <Pressable
        accessible={false}
        onPress={onCancel}
        style={[StyleSheet.absoluteFill, styles.backdrop]}
      />
      <View
        onAccessibilityEscape={onCancel}
        style={[styles.panel, { paddingBottom: insets.bottom }]}
      >
        <View style={styles.toolbar}>
          <Button title={t('actions.cancel')} color={colors.textMuted} onPress={onCancel} />
          <Button title={t('actions.done')} color={colors.accent} onPress={onConfirm} />
        </View>
        {children}
      </View>
    </Modal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  backdrop: { opacity: 0.5, backgroundColor: colors.backdrop },
  panel: {
    marginTop: 'auto',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
  },
  toolbar: {
    minHeight: sizes.control,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.md,
  },
}));
