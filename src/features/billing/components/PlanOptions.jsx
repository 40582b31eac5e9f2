import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { OptionCard, Tag, Text } from '../../../components';
import { formatPrice } from '../../../i18n';
import { spacing } from '../../../theme';
import { getMonthlyPrice, getSavingPercentage, MONTH_COUNTS } from '../offers';

export function PlanOptions({ offers, currentPlan, selectedPlan, onSelect, isDisabled }) {
  const { t } = useTranslation('billing');

  return (
    <View role="radiogroup" aria-label={t('offers.label')} style={styles.options}>
      {offers.map((offer) => (
        <PlanOption
          key={offer.plan}
          offer={offer}
          savingPercentage={getSavingPercentage(offer, offers)}
          isCurrent={offer.plan === currentPlan}
          isSelected={offer.plan === selectedPlan}
          isDisabled={isDisabled}
          onPress={() => onSelect(offer.plan)}
        />
      ))}
    </View>
  );
}

function PlanOption({ offer, savingPercentage, isCurrent, ...cardProps }) {
  const { t } = useTranslation('billing');
  const title = t('offers.length', { count: MONTH_COUNTS[offer.plan] });
  const totalPrice = formatPrice(offer.price, offer.currency);
  const monthlyPrice = t('offers.monthlyPrice', {
    price: formatPrice(getMonthlyPrice(offer), offer.currency),
  });
  const savingLabel = savingPercentage > 0 && t('offers.saving', { percentage: savingPercentage });
  const tagLabel = isCurrent ? t('offers.current') : savingLabel;

  return (
    <View>
      <OptionCard
        aria-label={[title, totalPrice, monthlyPrice, tagLabel].filter(Boolean).join(', ')}
        title={title}
        description={monthlyPrice}
        right={<Text variant="subtitle">{totalPrice}</Text>}
        {...cardProps}
      />
      {tagLabel && (
        <View aria-hidden style={styles.tag}>
          <Tag isSmall variant="highlight" label={tagLabel} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.lg },
  tag: { position: 'absolute', top: -10, right: spacing.gutter, pointerEvents: 'none' },
});
