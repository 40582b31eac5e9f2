import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useCurrentUser } from '../../../api/useCurrentUser';
import { Button, Icon, Text } from '../../../components';
import { ROUTES } from '../../../routes/names';
import { radii, spacing, tones, useTheme } from '../../../theme';

const BANNERS = {
  closed: { tone: 'neutral', icon: 'message-off-outline' },
  partner_unavailable: { tone: 'neutral', icon: 'account-off-outline' },
  unverified: { tone: 'accent', icon: 'shield-account-outline', route: ROUTES.VERIFICATION },
  in_review: { tone: 'accent', icon: 'clock-outline', route: ROUTES.VERIFICATION },
  premium_required: { tone: 'accent', icon: 'lock-outline', route: ROUTES.PLANS },
};

/** Replaces the composer, with one banner for each of the match's `sendRestrictions`. */
export function SendRestrictionPanel({ restrictions }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isInReview = useCurrentUser().profile.verification === 'pending';
  const backgroundColor = colors[tones[BANNERS[restrictions[0]].tone].background];

  return (
    <View style={[styles.panel, { backgroundColor, paddingBottom: insets.bottom }]}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.banners}>
        {restrictions.map((restriction, index) => (
          <Banner
            key={restriction}
            name={restriction === 'unverified' && isInReview ? 'in_review' : restriction}
            isPrimary={index === 0}
            isCompact={restrictions.length > 1}
          />
        ))}
      </ScrollView>
    </View>
  );
}

function Banner({ name, isPrimary, isCompact }) {
  const { t } = useTranslation('chat', { keyPrefix: `restrictions.${name}` });
  const { colors } = useTheme();
  const navigation = useNavigation();
  const { tone, icon, route } = BANNERS[name];

  return (
    <View style={styles.banner}>
      <View style={styles.summary}>
        <Icon name={icon} size={26} color={tones[tone].foreground} />
        <View style={styles.texts}>
          <Text variant="label">{t('title')}</Text>
          <Text variant="small" color="textMuted">
            {t('message')}
          </Text>
        </View>
      </View>
      {route && (
        <Button
          variant={isPrimary ? 'primary' : 'tinted'}
          isCompact={isCompact}
          label={t('action')}
          onPress={() => navigation.navigate(route)}
          style={!isPrimary && { backgroundColor: colors.background }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { maxHeight: '68%', borderTopLeftRadius: radii.photo, borderTopRightRadius: radii.photo },
  banners: { gap: spacing.lg, paddingHorizontal: spacing.gutter, paddingVertical: spacing.lg },
  banner: { gap: spacing.md },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
