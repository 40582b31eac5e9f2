import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { OptionCard, Sheet } from '../../../components';
import { LANGUAGE_PREFERENCES, useLanguageStore } from '../../../i18n';
import { spacing } from '../../../theme';

export function LanguageSheet({ isOpen, onClose }) {
  const { t } = useTranslation('settings');
  const { preference, setPreference } = useLanguageStore();

  function selectOption(option) {
    setPreference(option);
    onClose();
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('language.title')}>
      <View role="radiogroup" aria-label={t('language.title')} style={styles.options}>
        {LANGUAGE_PREFERENCES.map((option) => (
          <OptionCard
            key={option}
            title={t(`language.options.${option}`)}
            isSelected={option === preference}
            onPress={() => selectOption(option)}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.md },
});
