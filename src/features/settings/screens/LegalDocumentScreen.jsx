import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Header, ListCard, Screen, Text } from '../../../components';
import { formatDay } from '../../../i18n';
import { createThemedStyles, radii, spacing } from '../../../theme';
import { SupportRow } from '../components/SupportRow';

// Update a day together with its document in the `legal` namespace.
const REVISION_DAYS = { terms: '2027-01-09', privacy: '2027-01-09' };

export function LegalDocumentScreen({ navigation, route }) {
  const { t } = useTranslation('legal');
  const styles = useStyles();
  const documentName = route.params.document;
  const { title, summary, sections } = t(documentName, { returnObjects: true });

  return (
    <Screen
      isScrollable
      header={<Header title={title} onBack={() => navigation.goBack()} />}
      contentStyle={styles.content}
    >
      <View style={styles.summary}>
        <Text role="heading" variant="label" color="accent">
          {t('summaryTitle')}
        </Text>
        <Text>{summary}</Text>
      </View>
      {sections.map((section, index) => (
        <View key={section.title} style={styles.section}>
          <Text role="heading" variant="heading">
            {`${index + 1}. ${section.title}`}
          </Text>
          {section.paragraphs.map((paragraph) => (
            <Text key={paragraph} selectable color="textMuted">
              {paragraph}
            </Text>
          ))}
        </View>
      ))}
      <Text variant="small" color="textMuted">
        {t('revisedOn', { day: formatDay(REVISION_DAYS[documentName], 'long') })}
      </Text>
      <ListCard>
        <SupportRow />
      </ListCard>
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  content: { gap: spacing.xl },
  summary: {
    gap: spacing.xs,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.accentTint,
  },
  section: { gap: spacing.md },
}));
