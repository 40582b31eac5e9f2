import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import {
  Avatar,
  Header,
  IconButton,
  MAX_HEADER_TEXT_SCALE,
  MemberName,
  Text,
  Touchable,
} from '../../../components';
import { formatDay, formatList } from '../../../i18n';
import { createThemedStyles, sizes, spacing } from '../../../theme';
import { getPartnerName, getPartnerThumbnailUrl } from '../partner';

const MIN_WIDTH_WITH_AVATAR = 360;

function describeSharedDays(t, [firstDay, ...laterDays]) {
  return t(laterDays.length > 0 ? 'header.sharedDays' : 'header.sharedDay', {
    day: formatDay(firstDay.day, 'short'),
    laterDayCount: laterDays.length,
  });
}

export function ConversationHeader({ match, onBack, onOpenProfile, onReport, onOpenMenu }) {
  const { t } = useTranslation('chat');
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const { profile } = match.partner;
  const nickname = getPartnerName(match);
  const sharedDays =
    profile?.overlappingDays.length > 0 && describeSharedDays(t, profile.overlappingDays);

  return (
    <View style={styles.header}>
      <Header
        onBack={onBack}
        right={
          <View style={styles.actions}>
            <IconButton
              variant="plain"
              color="accent"
              icon="alert-octagon-outline"
              label={t('header.report', { nickname })}
              onPress={onReport}
            />
            <IconButton
              variant="plain"
              color="accent"
              icon="dots-horizontal"
              label={t('header.menu')}
              onPress={onOpenMenu}
            />
          </View>
        }
      >
        <Touchable
          aria-label={formatList([t('header.profile', { nickname }), sharedDays].filter(Boolean))}
          isDisabled={!profile}
          onPress={onOpenProfile}
          style={styles.partner}
        >
          {width >= MIN_WIDTH_WITH_AVATAR && (
            <Avatar url={getPartnerThumbnailUrl(match)} size={sizes.touchTarget} />
          )}
          <View style={styles.texts}>
            <MemberName
              variant="heading"
              nickname={nickname}
              isVerified={profile?.isVerified}
              maxFontSizeMultiplier={MAX_HEADER_TEXT_SCALE}
            />
            {sharedDays && (
              <Text
                variant="caption"
                weight="semibold"
                color="success"
                numberOfLines={2}
                maxFontSizeMultiplier={MAX_HEADER_TEXT_SCALE}
              >
                {sharedDays}
              </Text>
            )}
          </View>
        </Touchable>
      </Header>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: { borderBottomWidth: 1, borderBottomColor: colors.border },
  partner: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  texts: { flex: 1 },
  actions: { flexDirection: 'row', marginHorizontal: -spacing.sm },
}));
