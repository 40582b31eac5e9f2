import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { OptionCard, Sheet } from '../../../components';
import { spacing, useTheme } from '../../../theme';
import { useSaveVisibility } from '../queries';

const VISIBILITY_ICONS = {
  everyone: 'account-group-outline',
  verified_only: 'shield-check-outline',
  paused: 'pause-circle-outline',
};

/** `visibility` stays selected until the server has confirmed another. */
export function VisibilitySheet({ isOpen, onClose, visibility }) {
  const { t } = useTranslation('settings');
  const { colors } = useTheme();
  const { mutate: saveVisibility, isPending, variables: requestedOption } = useSaveVisibility();

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('visibility.question')}
      description={t('visibility.description')}
    >
      <View role="radiogroup" aria-label={t('visibility.title')} style={styles.options}>
        {Object.entries(VISIBILITY_ICONS).map(([option, icon]) => (
          <OptionCard
            key={option}
            icon={icon}
            title={t(`visibility.options.${option}.title`)}
            description={t(`visibility.options.${option}.description`)}
            isSelected={option === visibility}
            isDisabled={isPending}
            right={
              isPending &&
              option === requestedOption && <ActivityIndicator aria-hidden color={colors.accent} />
            }
            onPress={() => saveVisibility(option, { onSuccess: onClose })}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.md },
});
