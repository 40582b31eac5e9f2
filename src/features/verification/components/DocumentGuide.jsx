import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, Tag, Text } from '../../../components';
import { spacing } from '../../../theme';

const DOCUMENT_ICONS = {
  driversLicence: 'car-outline',
  passport: 'passport',
  residenceCard: 'card-account-details-outline',
  myNumberCard: 'smart-card-outline',
};

export function DocumentGuide() {
  const { t } = useTranslation('verification');

  return (
    <View style={styles.guide}>
      <View role="group" aria-label={t('document.accepted')} style={styles.documents}>
        {Object.entries(DOCUMENT_ICONS).map(([documentType, icon]) => (
          <Tag
            key={documentType}
            variant="neutral"
            isSmall
            icon={icon}
            label={t(`document.types.${documentType}`)}
          />
        ))}
      </View>
      <View style={styles.warning}>
        <Icon name="alert-outline" size={20} color="danger" />
        <Text variant="small" weight="medium" color="danger" style={styles.warningText}>
          {t('document.myNumberWarning')}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  guide: { gap: spacing.sm },
  documents: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  warning: { flexDirection: 'row', gap: 6 },
  warningText: { flex: 1 },
});
