import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Logo } from '../components';

const LOGO_SIZE = 96;

/** Continues the native launch screen while the session and the account load. */
export function LaunchScreen() {
  const { t } = useTranslation();

  return (
    <View accessible role="progressbar" aria-label={t('loading')} style={styles.screen}>
      <Logo size={LOGO_SIZE} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
