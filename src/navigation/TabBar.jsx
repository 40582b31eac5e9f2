import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CountBadge, Icon, Text, Touchable } from '../components';
import { ROUTES } from '../routes/names';
import { createThemedStyles, radii, sizes, spacing } from '../theme';

const ICON_SIZE = 26;
// Five labels share the screen's width, so they cannot follow the largest system text sizes.
const MAX_LABEL_SCALE = 1.1;

/** The icon of each selected tab. An unselected tab shows the icon's `-outline` variant. */
const ICONS_BY_ROUTE = {
  [ROUTES.CANDIDATES]: 'cards',
  [ROUTES.LIKE_LIST]: 'heart',
  [ROUTES.FEED]: 'image-multiple',
  [ROUTES.MATCH_LIST]: 'chat',
  [ROUTES.OWN_PROFILE]: 'account',
};

function TabButton({ title, icon, badgeCount, isSelected, onPress }) {
  const { t } = useTranslation('shell');
  const styles = useStyles();
  const color = isSelected ? 'accent' : 'textMuted';
  const hasBadge = badgeCount > 0;

  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={hasBadge ? t('tabs.titleWithBadge', { title, badgeCount }) : title}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={title}
      onPress={onPress}
      style={styles.tab}
    >
      <Icon name={isSelected ? icon : `${icon}-outline`} size={ICON_SIZE} color={color} />
      {hasBadge && (
        <View style={styles.badge}>
          <CountBadge count={badgeCount} />
        </View>
      )}
      <Text
        variant="caption"
        weight="semibold"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_LABEL_SCALE}
        style={styles.label}
      >
        {title}
      </Text>
    </Touchable>
  );
}

/** @param {import('@react-navigation/bottom-tabs').BottomTabBarProps} props */
export function TabBar({ state, descriptors, navigation, insets }) {
  const styles = useStyles();

  function selectTab(route) {
    // `useScrollToTop` listens for this event.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(route.name, route.params);
  }

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => (
        <TabButton
          key={route.key}
          title={descriptors[route.key].options.title}
          icon={ICONS_BY_ROUTE[route.name]}
          badgeCount={descriptors[route.key].options.tabBarBadge}
          isSelected={index === state.index}
          onPress={() => selectTab(route)}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.background,
  },
  tab: {
    flex: 1,
    minHeight: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingTop: spacing.xs,
  },
  badge: {
    position: 'absolute',
    top: 0,
    left: '52%',
    padding: 2,
    borderRadius: radii.pill,
    backgroundColor: colors.background,
  },
  label: { fontSize: 11 },
}));
