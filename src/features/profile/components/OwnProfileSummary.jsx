import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Avatar,
  Button,
  Icon,
  MemberName,
  Text,
  Touchable,
  useIsCompactLayout,
} from '../../../components';
import { createThemedStyles, radii, spacing } from '../../../theme';
import { getTextLength } from '../../../utils/text';

const MAX_TITLE_NICKNAME_LENGTH = 10;

export function OwnProfileSummary({ profile, onPreview, onEdit }) {
  const { t } = useTranslation('profile');
  const styles = useStyles();
  const avatarSize = useIsCompactLayout() ? 76 : 102;
  const hasLongNickname = getTextLength(profile.nickname) > MAX_TITLE_NICKNAME_LENGTH;

  return (
    <View style={styles.summary}>
      <Touchable aria-label={t('own.preview')} onPress={onPreview}>
        <Avatar url={profile.photos[0].thumbnailUrl} size={avatarSize} hasRing />
        <View style={styles.previewBadge}>
          <Icon name="eye-outline" size={18} color="accent" />
        </View>
      </Touchable>
      <View style={styles.details}>
        <MemberName
          nickname={profile.nickname}
          age={profile.age}
          isVerified={profile.isVerified}
          variant={hasLongNickname ? 'heading' : 'title'}
          numberOfLines={3}
        />
        <Text variant="small" color="textMuted">
          {t(`golf:prefectures.${profile.prefecture}`)}
        </Text>
        <Button
          variant="tinted"
          icon="pencil-outline"
          label={t('editor.title')}
          isCompact
          onPress={onEdit}
          style={styles.editButton}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  previewBadge: {
    position: 'absolute',
    right: -2,
    bottom: -2,
    padding: 5,
    borderWidth: 2,
    borderRadius: radii.pill,
    borderColor: colors.background,
    backgroundColor: colors.accentTint,
  },
  details: { flex: 1, alignItems: 'flex-start' },
  editButton: { maxWidth: '100%', marginTop: 6 },
}));
