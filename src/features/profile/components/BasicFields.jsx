import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  DateField,
  FieldMessage,
  FormTextField,
  OptionCard,
  PrefecturePicker,
  SelectField,
  Text,
} from '../../../components';
import { spacing } from '../../../theme';
import { getToday } from '../../../utils/days';
import { GENDERS } from '../../../utils/golf';
import { NICKNAME_LENGTH } from '../validation';
import { ScrollTargetField } from './ScrollTargetField';

const IDENTITY_LOCKING_STATES = ['pending', 'approved'];

function GenderField({ value, onChange, error, isLocked }) {
  const { t } = useTranslation('profile');

  if (isLocked) {
    return (
      <SelectField
        label={t('fields.gender')}
        value={t(`golf:genders.${value}`)}
        error={error}
        isDisabled
      />
    );
  }
  return (
    <>
      <Text aria-hidden variant="caption" color="textMuted" style={styles.genderLabel}>
        {t('fields.gender')}
      </Text>
      <View role="radiogroup" aria-label={t('fields.gender')} style={styles.genders}>
        {GENDERS.map((gender) => (
          <OptionCard
            key={gender}
            title={t(`golf:genders.${gender}`)}
            isSelected={gender === value}
            onPress={() => onChange(gender)}
            style={styles.gender}
          />
        ))}
      </View>
      <FieldMessage error={error} />
    </>
  );
}

/** Nickname, gender, birth date and prefecture. `verification` can lock gender and birth date. */
export function BasicFields({ control, scrollRef, verification = 'none' }) {
  const { t } = useTranslation('profile');
  const isLocked = IDENTITY_LOCKING_STATES.includes(verification);

  return (
    <>
      <FormTextField
        control={control}
        name="nickname"
        label={t('fields.nickname')}
        hint={t('fields.nicknameHint')}
        characterLimit={NICKNAME_LENGTH.max}
        autoCapitalize="words"
        textContentType="nickname"
        enterKeyHint="done"
      />
      <ScrollTargetField control={control} name="gender" scrollRef={scrollRef}>
        {(field) => <GenderField {...field} isLocked={isLocked} />}
      </ScrollTargetField>
      <ScrollTargetField control={control} name="birthDate" scrollRef={scrollRef}>
        {(field) => (
          <DateField
            {...field}
            label={t('fields.birthDate')}
            hint={isLocked ? t(`identityLock.${verification}`) : t('fields.birthDateHint')}
            maximumDay={getToday()}
            isDisabled={isLocked}
          />
        )}
      </ScrollTargetField>
      <ScrollTargetField control={control} name="prefecture" scrollRef={scrollRef}>
        {(field) => (
          <PrefecturePicker
            {...field}
            label={t('fields.prefecture')}
            placeholder={t('fields.prefecturePlaceholder')}
          />
        )}
      </ScrollTargetField>
    </>
  );
}

const styles = StyleSheet.create({
  genderLabel: { marginBottom: -spacing.xs, paddingHorizontal: spacing.lg },
  genders: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  gender: { flexGrow: 1, minWidth: '47%' },
});
