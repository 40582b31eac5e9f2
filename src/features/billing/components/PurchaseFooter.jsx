import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Notice, Text } from '../../../components';
import { formatPrice } from '../../../i18n';
import { spacing } from '../../../theme';
import { MONTH_COUNTS } from '../offers';

/** `purchase` is the result of `usePurchase`. */
export function PurchaseFooter({ offer, isPlanChange, purchase, onLayout }) {
  const { t } = useTranslation('billing');
  const keyPrefix = isPlanChange ? 'planChange' : 'purchase';

  if (purchase.isAwaitingConfirmation) {
    return (
      <Notice
        icon="timer-sand"
        title={t('awaitingConfirmation.title')}
        message={t('awaitingConfirmation.message')}
      />
    );
  }
  return (
    <View onLayout={onLayout} style={styles.footer}>
      <Button
        label={t(`${keyPrefix}.action`, { price: formatPrice(offer.price, offer.currency) })}
        isLoading={purchase.isPending}
        onPress={() => purchase.start(offer.plan)}
      />
      <Text variant="caption" color="textMuted" align="center">
        {t(`${keyPrefix}.terms`, { count: MONTH_COUNTS[offer.plan] })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.sm },
});
