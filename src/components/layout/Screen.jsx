import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '../../theme';
import { layoutStyles } from './layoutStyles';

const DEFAULT_EDGES = ['top', 'bottom'];

/** The root of a screen. `edges` are the safe-area edges to pad: a tab bar pads the bottom itself. */
export function Screen({
  header,
  footer,
  edges = DEFAULT_EDGES,
  isScrollable = false,
  scrollRef,
  refreshControl,
  contentStyle,
  children,
}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <View
      style={[
        styles.screen,
        edges.includes('top') && { paddingTop: insets.top },
        edges.includes('bottom') && { paddingBottom: insets.bottom },
      ]}
    >
      {header}
      {isScrollable ? (
        <ScrollView
          ref={scrollRef}
          refreshControl={refreshControl}
          contentContainerStyle={[layoutStyles.scrollContent, contentStyle]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[styles.content, contentStyle]}>{children}</View>
      )}
      {footer && <View style={layoutStyles.footer}>{footer}</View>}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flex: 1 },
}));
