import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Logo, Notice, Screen, Text } from '../../../components';
import { ROUTES } from '../../../routes/names';
import { useSessionStore } from '../../../store/sessionStore';
import { spacing } from '../../../theme';
import { LandingCarousel } from '../components/LandingCarousel';
import { SuspensionNotice } from '../components/SuspensionNotice';
import { TextLink } from '../components/TextLink';

export function LandingScreen({ navigation }) {
  const { t } = useTranslation('auth');
  const signOutReason = useSessionStore((state) => state.signOutReason);

  return (
    <Screen
      isScrollable
      contentStyle={styles.content}
      footer={
        <View style={styles.actions}>
          <Button label={t('signUp.action')} onPress={() => navigation.navigate(ROUTES.SIGN_UP)} />
          <TextLink
            prompt={t('landing.memberPrompt')}
            label={t('signIn.action')}
            onPress={() => navigation.navigate(ROUTES.SIGN_IN)}
          />
          <Text variant="caption" color="textMuted" align="center">
            {t('landing.adultsOnly')}
          </Text>
        </View>
      }
    >
      <View style={styles.logo}>
        <Logo size={34} hasWordmark />
      </View>
      {signOutReason === 'suspended' && <SuspensionNotice />}
      {signOutReason === 'deleted' && <Notice tone="success" title={t('errors.account_deleted')} />}
      {signOutReason === 'expired' && (
        <Notice
          tone="warning"
          icon="clock-outline"
          title={t('notices.expiredTitle')}
          message={t('notices.expired')}
        />
      )}
      <LandingCarousel />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: 0 },
  logo: { alignItems: 'center' },
  actions: { gap: spacing.xs },
});
