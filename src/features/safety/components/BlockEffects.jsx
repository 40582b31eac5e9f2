import { useTranslation } from 'react-i18next';

import { IconList } from '../../../components';

const EFFECT_ICONS = {
  hidden: 'eye-off-outline',
  closed: 'calendar-remove-outline',
  silent: 'bell-off-outline',
};

export function BlockEffects() {
  const { t } = useTranslation('safety');

  return (
    <IconList
      items={Object.entries(EFFECT_ICONS).map(([effect, icon]) => ({
        icon,
        text: t(`block.effects.${effect}`),
      }))}
    />
  );
}
