import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, View } from 'react-native';
import ActionSheet from 'react-native-actions-sheet';

import { createThemedStyles, radii, spacing, useTheme } from '../../theme';
import { Text } from '../basics/Text';
import { layoutStyles } from '../layout/layoutStyles';
import { SheetScrollView } from './SheetScrollView';

const BACKDROP_OPACITY = 0.5;

/**
 * The view of a `Sheet`. `children` scroll between the title, with `pinnedContent` under it, and
 * `footer`. `label` is the accessible name of a sheet without `title`.
 */
export function SheetPanel({
  isOpen,
  onClose,
  onHidden,
  title,
  label = title,
  description,
  headerRight,
  pinnedContent,
  footer,
  isFullHeight = false,
  children,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const sheetRef = useRef(null);
  // The library's swipe and back handlers keep the callbacks of their first render.
  const onCloseRef = useRef(null);

  useEffect(() => {
    onCloseRef.current = isOpen ? onClose : null;
    // The library's back handler outlasts a sheet that unmounts while open, as at a sign-out.
    return () => {
      onCloseRef.current = null;
    };
  }, [isOpen, onClose]);

  useEffect(() => {
    if (isOpen) {
      Keyboard.dismiss();
      sheetRef.current.show();
    } else {
      sheetRef.current.hide();
    }
  }, [isOpen]);

  // The library passes a back press on after `requestClose`; the navigator must not receive it.
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => true);
    return () => subscription.remove();
  }, []);

  /** Returns false to keep the library from closing the sheet: only `isOpen` does. */
  function requestClose() {
    onCloseRef.current?.();
    return false;
  }

  return (
    <ActionSheet
      ref={sheetRef}
      isModal={false}
      gestureEnabled
      disableElevation
      onRequestClose={requestClose}
      onClose={onHidden}
      overlayColor={colors.backdrop}
      defaultOverlayOpacity={BACKDROP_OPACITY}
      backdropProps={{ role: 'button', 'aria-label': t('sheet.dismiss') }}
      containerStyle={[styles.container, isFullHeight && styles.fullHeight]}
      indicatorStyle={styles.indicator}
    >
      <View
        role="dialog"
        aria-label={label}
        onAccessibilityEscape={requestClose}
        style={[styles.dialog, !isOpen && styles.closing]}
      >
        {Boolean(title) && (
          <View style={styles.header}>
            <View style={styles.titleRow}>
              <Text role="heading" variant="title" style={styles.title}>
                {title}
              </Text>
              {headerRight}
            </View>
            {Boolean(description) && (
              <Text variant="small" color="textMuted">
                {description}
              </Text>
            )}
          </View>
        )}
        {pinnedContent && <View style={styles.header}>{pinnedContent}</View>}
        <SheetScrollView>{children}</SheetScrollView>
        {footer && <View style={layoutStyles.footer}>{footer}</View>}
      </View>
    </ActionSheet>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
    // In the dark theme, the scrim alone does not show where the sheet begins.
    boxShadow: `0 -1px 0 ${colors.border}`,
  },
  fullHeight: { height: '88%' },
  indicator: { width: 40, height: 5, marginVertical: 10, backgroundColor: colors.border },
  dialog: { flexGrow: 1, flexShrink: 1 },
  closing: { pointerEvents: 'none' },
  header: {
    gap: 2,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
}));
