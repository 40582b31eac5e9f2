import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SectionTitle, Text } from '../../../components';
import { isFullRange } from '../filters';
import { DualThumbSlider } from './DualThumbSlider';

/** `isOpenEnded` means that the upper limit includes all higher values. */
export function RangeFilter({ title, value, limits, isOpenEnded = false, onChange }) {
  const { t } = useTranslation('candidates', { keyPrefix: 'filters.range' });

  function formatRange() {
    if (isFullRange(value, limits)) {
      return t('any');
    }
    if (isOpenEnded && value.max === limits.max) {
      return t('from', value);
    }
    return value.min === value.max ? value.min : t('between', value);
  }

  return (
    <View>
      <SectionTitle
        title={title}
        right={
          <Text variant="small" weight="medium" color="textMuted">
            {formatRange()}
          </Text>
        }
      />
      <DualThumbSlider
        value={value}
        limits={limits}
        thumbLabels={{ min: t('minimum', { title }), max: t('maximum', { title }) }}
        onChange={onChange}
      />
    </View>
  );
}
