import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components';
import { ROUTES } from '../../../routes/names';
import { useAuthFlowStore } from '../store';

export function UnknownAccountNotice() {
  const { t } = useTranslation('auth');
  const navigation = useNavigation();

  function openSignUp() {
    const { email } = useAuthFlowStore.getState().credentials;
    navigation.reset({
      index: 1,
      routes: [{ name: ROUTES.LANDING }, { name: ROUTES.SIGN_UP, params: { email } }],
    });
  }

  return (
    <Notice
      tone="accent"
      message={t('errors.account_not_found')}
      actionLabel={t('signUp.action')}
      onAction={openSignUp}
    />
  );
}
