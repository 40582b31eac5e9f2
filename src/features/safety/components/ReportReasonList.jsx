import { useTranslation } from 'react-i18next';

import { ListRow, ListSection } from '../../../components';

const REASON_ICONS = {
  fake: 'account-question-outline',
  solicitation: 'briefcase-outline',
  harassment: 'message-alert-outline',
  inappropriate: 'eye-off-outline',
  other: 'dots-horizontal',
};

/** `pendingReason` is the reason of the request in progress, or null. */
export function ReportReasonList({ pendingReason, onSelect }) {
  const { t } = useTranslation('safety');

  return (
    <ListSection>
      {Object.entries(REASON_ICONS).map(([reason, icon]) => (
        <ListRow
          key={reason}
          icon={icon}
          title={t(`report.reasons.${reason}`)}
          accessibilityHint={t('report.reasonHint')}
          isLoading={reason === pendingReason}
          isDisabled={pendingReason !== null && reason !== pendingReason}
          onPress={() => onSelect(reason)}
        />
      ))}
    </ListSection>
  );
}
