import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Trans, useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, FieldMessage, FormScreen, Header, PageIntro, Text } from '../../../components';
import { getErrorMessage } from '../../../i18n';
import { spacing } from '../../../theme';
import { useAuthFlowStore } from '../store';
import { CODE_LENGTH, extractCode } from '../validation';
import { CodeInput } from './CodeInput';
import { ResendCodeButton } from './ResendCodeButton';
import { SuspensionNotice } from './SuspensionNotice';
import { UnknownAccountNotice } from './UnknownAccountNotice';

/** The errors that a valid code can meet, and that another code would not resolve. */
const NOTICES_BY_ERROR_CODE = {
  account_not_found: UnknownAccountNotice,
  account_suspended: SuspensionNotice,
};

/**
 * The last step of every flow with a mailed code. At the last digit, it runs `mutation` with the
 * code and the credentials of the previous screen.
 */
export function CodeForm({ mutation, onError }) {
  const { t } = useTranslation('auth');
  const navigation = useNavigation();
  const credentials = useAuthFlowStore((state) => state.credentials);
  const [text, setText] = useState('');
  const { error, isPending } = mutation;
  const isComplete = extractCode(text).length === CODE_LENGTH;
  const ErrorNotice = NOTICES_BY_ERROR_CODE[error?.code];

  function handleError(submitError) {
    if (submitError.code === 'invalid_code') {
      setText('');
    }
    onError?.(submitError);
  }

  function submitCode(code) {
    mutation.mutate({ ...credentials, code }, { onError: handleError });
  }

  function handleChangeText(nextText) {
    if (isPending) {
      return;
    }
    setText(nextText);
    mutation.reset();
    const code = extractCode(nextText);
    if (code.length === CODE_LENGTH) {
      submitCode(code);
    }
  }

  return (
    <FormScreen
      header={<Header onBack={navigation.goBack} />}
      footer={
        isComplete &&
        !ErrorNotice && (
          <Button
            label={t('common:actions.continue')}
            isLoading={isPending}
            onPress={() => submitCode(extractCode(text))}
          />
        )
      }
    >
      <PageIntro
        title={t('code.title')}
        description={
          <Trans
            t={t}
            i18nKey="code.description"
            components={{ email: <Text weight="bold">{credentials.email}</Text> }}
          />
        }
      />
      <View style={styles.field}>
        <CodeInput value={text} onChangeText={handleChangeText} hasError={Boolean(error)} />
        {error && !ErrorNotice && <FieldMessage error={getErrorMessage(error)} />}
      </View>
      {ErrorNotice ? <ErrorNotice /> : <ResendCodeButton />}
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm, marginTop: spacing.lg },
});
