import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { showToast, Text, Touchable } from '../../../components';
import { sizes, spacing } from '../../../theme';
import { useRestorePurchase } from '../queries';

export function PlanLinks({ onOpenDocument }) {
  const { t } = useTranslation('billing');
  const restoration = useRestorePurchase();

  function showRestoreResult({ hasPremium }) {
    if (hasPremium) {
      showToast(t('restore.success'));
    } else {
      showToast(t('restore.notFound'), { tone: 'info' });
    }
  }

  return (
    <View style={styles.links}>
      <PlanLink
        label={t(restoration.isPending ? 'restore.pending' : 'restore.action')}
        isDisabled={restoration.isPending}
        onPress={() => restoration.mutate(undefined, { onSuccess: showRestoreResult })}
      />
      <PlanLink role="link" label={t('terms')} onPress={() => onOpenDocument('terms')} />
      <PlanLink role="link" label={t('privacy')} onPress={() => onOpenDocument('privacy')} />
    </View>
  );
}

function PlanLink({ label, ...touchableProps }) {
  return (
    <Touchable style={styles.link} {...touchableProps}>
      <Text variant="small" weight="semibold" color="accent" align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.gutter,
    marginVertical: -spacing.md,
  },
  link: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget, justifyContent: 'center' },
});
