import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar, Button, MemberName, Text, Touchable } from '../../../components';
import { spacing } from '../../../theme';

export function OwnProfileSummary({ profile, onPreview, onEdit }) {
  const { t } = useTranslation('profile');

  return (
    <View style={styles.summary}>
      <Touchable aria-label={t('own.preview')} onPress={onPreview}>
        <Avatar url={profile.photos[0].thumbnailUrl} size={102} hasRing />
      </Touchable>
      <View style={styles.details}>
        <MemberName
          nickname={profile.nickname}
          age={profile.age}
          isVerified={profile.isVerified}
          variant="title"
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

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  details: { flex: 1, alignItems: 'flex-start' },
  editButton: { maxWidth: '100%', marginTop: 6 },
});
