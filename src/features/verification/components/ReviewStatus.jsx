import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Icon,
  ListRow,
  ListSection,
  Text,
  useIsCompactLayout,
  VerifiedBadge,
} from '../../../components';
import { formatDay, formatDetails, formatTime } from '../../../i18n';
import { createThemedStyles, radii, spacing } from '../../../theme';
import { getJapanDay } from '../../../utils/days';

function ReviewStep({ isDone, ...rowProps }) {
  const icon = isDone ? (
    <Icon name="check-circle" color="success" />
  ) : (
    <Icon name="clock-outline" color="textMuted" />
  );

  return <ListRow left={icon} {...rowProps} />;
}

/** Shows a submission whose `status.state` is pending or approved. */
export function ReviewStatus({ status, gender }) {
  const { t } = useTranslation('verification');
  const styles = useStyles();
  const isCompact = useIsCompactLayout();
  const { state, submittedAt } = status;
  const isApproved = state === 'approved';

  return (
    <View style={styles.status}>
      {!isCompact && (
        <View aria-hidden style={[styles.emblem, isApproved && styles.approvedEmblem]}>
          {isApproved ? (
            <VerifiedBadge size={72} />
          ) : (
            <Icon name="shield-search" size={60} color="accent" />
          )}
        </View>
      )}
      <Text role="heading" aria-live="polite" variant="title" align="center">
        {t(`${state}.title`)}
      </Text>
      <Text color="textMuted" align="center">
        {isApproved ? t(`approved.messages.${gender}`) : t('pending.message')}
      </Text>
      <View style={styles.steps}>
        <ListSection>
          <ReviewStep
            title={t('steps.submission')}
            description={
              submittedAt &&
              formatDetails([formatDay(getJapanDay(submittedAt), 'long'), formatTime(submittedAt)])
            }
            isDone
          />
          <ReviewStep
            title={t('steps.review')}
            description={t(`${state}.review`)}
            isDone={isApproved}
          />
        </ListSection>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  status: { flexGrow: 1, justifyContent: 'center', gap: spacing.md },
  emblem: {
    width: 128,
    height: 128,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.accentTint,
  },
  approvedEmblem: { backgroundColor: colors.successTint },
  steps: {
    marginTop: spacing.md,
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderRadius: radii.card,
    borderColor: colors.border,
  },
}));
