import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useCurrentUser } from '../../../api/useCurrentUser';
import { Button, Header, ListCard, ListRow, Screen } from '../../../components';
import { useLanguageStore } from '../../../i18n';
import { ROUTES } from '../../../routes/names';
import { spacing } from '../../../theme';
import { useSignOut } from '../../auth/queries';
import { SubscriptionRow } from '../../billing/components/SubscriptionRow';
import { canSubscribe } from '../../billing/subscription';
import { useUnsentMessageCount } from '../../chat/queries';
import { AccountDeletionSheet } from '../components/AccountDeletionSheet';
import { AccountSummary } from '../components/AccountSummary';
import { AppVersion } from '../components/AppVersion';
import { DataExportRow } from '../components/DataExportRow';
import { LanguageSheet } from '../components/LanguageSheet';
import { SignOutSheet } from '../components/SignOutSheet';
import { SupportRow } from '../components/SupportRow';
import { VisibilitySheet } from '../components/VisibilitySheet';

export function AccountSettingsScreen({ navigation }) {
  const { t } = useTranslation('settings');
  const { email, profile } = useCurrentUser();
  const languagePreference = useLanguageStore((state) => state.preference);
  const unsentMessageCount = useUnsentMessageCount();
  const { mutate: signOut } = useSignOut();
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);
  const openPlans = () => navigation.navigate(ROUTES.PLANS);

  return (
    <Screen
      isScrollable
      header={<Header title={t('title')} onBack={() => navigation.goBack()} />}
      contentStyle={styles.content}
    >
      <AccountSummary email={email} profile={profile} />
      <ListCard title={t('groups.account')}>
        <ListRow
          icon="pencil-outline"
          title={t('editProfile')}
          onPress={() => navigation.navigate(ROUTES.PROFILE_EDITOR)}
        />
        <ListRow
          icon="shield-check-outline"
          title={t('profile:own.identity')}
          value={t(`profile:own.verificationStates.${profile.verification}`)}
          onPress={() => navigation.navigate(ROUTES.VERIFICATION)}
        />
        {canSubscribe(profile) && <SubscriptionRow onPress={openPlans} />}
      </ListCard>
      <ListCard title={t('groups.safety')}>
        <ListRow
          icon="eye-outline"
          title={t('visibility.title')}
          value={t(`visibility.options.${profile.visibility}.title`)}
          onPress={() => setOpenSheet('visibility')}
        />
        <ListRow
          icon="cancel"
          title={t('safety:blockList.title')}
          onPress={() => navigation.navigate(ROUTES.BLOCK_LIST)}
        />
        <ListRow
          icon="lifebuoy"
          title={t('safety:advice.title')}
          onPress={() => navigation.navigate(ROUTES.SAFETY_ADVICE)}
        />
      </ListCard>
      <ListCard title={t('groups.app')}>
        <ListRow
          icon="bell-outline"
          title={t('notifications')}
          onPress={() => navigation.navigate(ROUTES.NOTIFICATION_PREFERENCES)}
        />
        <ListRow
          icon="translate"
          title={t('language.title')}
          value={t(`language.options.${languagePreference}`)}
          onPress={() => setOpenSheet('language')}
        />
      </ListCard>
      <ListCard title={t('groups.support')}>
        <SupportRow />
        <ListRow
          icon="file-document-outline"
          title={t('legal:terms.title')}
          onPress={() => navigation.navigate(ROUTES.LEGAL_DOCUMENT, { document: 'terms' })}
        />
        <ListRow
          icon="lock-outline"
          title={t('legal:privacy.title')}
          onPress={() => navigation.navigate(ROUTES.LEGAL_DOCUMENT, { document: 'privacy' })}
        />
      </ListCard>
      <ListCard title={t('groups.data')}>
        <DataExportRow />
        <ListRow
          icon="trash-can-outline"
          tone="danger"
          title={t('deletion.action')}
          onPress={() => setOpenSheet('deletion')}
        />
      </ListCard>
      <Button
        variant="tinted"
        icon="logout"
        label={t('auth:signOut')}
        onPress={() => setOpenSheet('signOut')}
      />
      <AppVersion />

      <VisibilitySheet
        isOpen={openSheet === 'visibility'}
        onClose={closeSheet}
        visibility={profile.visibility}
      />
      <LanguageSheet isOpen={openSheet === 'language'} onClose={closeSheet} />
      <SignOutSheet
        isOpen={openSheet === 'signOut'}
        onClose={closeSheet}
        unsentMessageCount={unsentMessageCount}
        onConfirm={() => signOut()}
      />
      <AccountDeletionSheet
        isOpen={openSheet === 'deletion'}
        onClose={closeSheet}
        canSubscribe={canSubscribe(profile)}
        onOpenPlans={openPlans}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xl },
});
