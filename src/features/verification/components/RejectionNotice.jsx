import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components';
import { usePlatform } from '../../../platform';

const PROFILE_MISMATCH_REASONS = ['birth_date_mismatch', 'gender_mismatch'];

export function RejectionNotice({ reason, onEditProfile }) {
  const { t } = useTranslation('verification');
  const { supportEmail } = usePlatform().config;

  return (
    <Notice
      tone="warning"
      title={t('rejected.title')}
      message={t(`rejected.reasons.${reason}`, { supportEmail })}
      actionLabel={t('profile:editor.title')}
      onAction={PROFILE_MISMATCH_REASONS.includes(reason) ? onEditProfile : undefined}
    />
  );
}
