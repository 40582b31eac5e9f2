import { useTranslation } from 'react-i18next';

import { IconList } from '../../../components';

const BENEFITS = ['messages', 'rounds', 'noExtraCharges'];

export function PremiumBenefits() {
  const { t } = useTranslation('billing');

  return (
    <IconList
      items={BENEFITS.map((benefit) => ({ icon: 'check-circle', text: t(`benefits.${benefit}`) }))}
    />
  );
}
