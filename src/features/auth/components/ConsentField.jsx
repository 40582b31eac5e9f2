import { useNavigation } from '@react-navigation/native';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Checkbox, FieldMessage } from '../../../components';
import { ROUTES } from '../../../routes/names';
import { spacing } from '../../../theme';
import { TextLink } from './TextLink';

const LEGAL_DOCUMENTS = ['terms', 'privacy'];

export function ConsentField({ control }) {
  const { t } = useTranslation('auth');
  const navigation = useNavigation();
  const { field, fieldState } = useController({ control, name: 'hasConsented' });

  return (
    <View>
      <Checkbox label={t('consent.label')} isChecked={field.value} onChange={field.onChange} />
      <View style={styles.details}>
        <FieldMessage error={fieldState.error?.message} />
        <View style={styles.links}>
          {LEGAL_DOCUMENTS.map((document) => (
            <TextLink
              key={document}
              label={t(`consent.${document}`)}
              onPress={() => navigation.navigate(ROUTES.LEGAL_DOCUMENT, { document })}
            />
          ))}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The padding aligns the error and the links with the checkbox's label.
  details: { paddingLeft: 38 },
  links: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xl },
});
