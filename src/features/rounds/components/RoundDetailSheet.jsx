import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Avatar,
  Button,
  ListRow,
  ListSection,
  MemberName,
  Sheet,
  showErrorToast,
  Text,
} from '../../../components';
import { formatDay } from '../../../i18n';
import { usePlatform } from '../../../platform';
import { createThemedStyles, radii, spacing } from '../../../theme';
import { formatStartTime } from '../formatters';
import { CancellationSheet } from './CancellationSheet';
import { RoundSummary } from './RoundSummary';

/**
 * An accepted `round`; the sheet is open while it is mounted. `partner` is
 * `{nickname, isVerified, photo}`. Omit `onOpenChat` inside the conversation.
 */
export function RoundDetailSheet({ round, partner, onClose, onOpenChat }) {
  const { t } = useTranslation('rounds');
  const styles = useStyles();
  const { sharing } = usePlatform();
  const [isConfirming, setIsConfirming] = useState(false);
  const { nickname } = partner;

  function shareRound() {
    const text = t('detail.shareText', {
      nickname,
      course: round.course,
      day: formatDay(round.day),
      startTime: formatStartTime(round),
    });
    sharing.shareText(text).catch(showErrorToast);
  }

  return (
    <>
      <Sheet
        isOpen
        onClose={onClose}
        label={t('detail.label')}
        footer={onOpenChat && <Button label={t('detail.openChat')} onPress={onOpenChat} />}
      >
        <View style={styles.partner}>
          <Avatar hasRing url={partner.photo?.thumbnailUrl} size={64} />
          <View style={styles.partnerTexts}>
            <Text variant="small" color="textMuted">
              {t('detail.partner')}
            </Text>
            <MemberName
              role="heading"
              variant="title"
              nickname={nickname}
              isVerified={partner.isVerified}
            />
          </View>
        </View>
        <View style={styles.summary}>
          <RoundSummary round={round} partnerName={nickname} />
          <Text variant="caption" color="textMuted" style={styles.bookingNote}>
            {t('bookingNote')}
          </Text>
        </View>
        <ListSection>
          <ListRow
            icon="share-variant-outline"
            title={t('detail.share')}
            description={t('detail.shareDescription')}
            onPress={shareRound}
          />
          {!round.isPast && (
            <ListRow
              icon="calendar-remove-outline"
              tone="danger"
              title={t('cancellation.accepted.action')}
              onPress={() => setIsConfirming(true)}
            />
          )}
        </ListSection>
      </Sheet>
      <CancellationSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        round={round}
        partnerName={nickname}
      />
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  partner: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  partnerTexts: { flex: 1 },
  summary: {
    gap: spacing.md,
    padding: spacing.lg,
    borderWidth: 1,
    borderRadius: radii.card,
    borderColor: colors.border,
  },
  bookingNote: { paddingTop: spacing.md, borderTopWidth: 1, borderTopColor: colors.border },
}));
