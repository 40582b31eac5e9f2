import { useTranslation } from 'react-i18next';

import { ChipGroup, FieldMessage, TextField } from '../../../components';
import { PURPOSES } from '../../../utils/golf';
import { BIO_LENGTH } from '../validation';
import { ScrollTargetField } from './ScrollTargetField';

const PURPOSE_ICONS = {
  round_partner: 'golf',
  competition_mates: 'trophy-outline',
  golf_friend: 'account-multiple-outline',
  serious_relationship: 'heart-outline',
};

/** The purposes, and the bio that describes them in the member's own words. */
export function PurposeFields({ control, scrollRef }) {
  const { t } = useTranslation('profile');
  const options = PURPOSES.map((purpose) => ({
    value: purpose,
    label: t(`golf:purposes.${purpose}`),
    icon: PURPOSE_ICONS[purpose],
  }));

  return (
    <>
      <ScrollTargetField control={control} name="purposes" scrollRef={scrollRef}>
        {({ error, ...field }) => (
          <>
            <ChipGroup {...field} label={t('fields.purposes')} options={options} isMultiple />
            <FieldMessage error={error} />
          </>
        )}
      </ScrollTargetField>
      {/* Focusing this tall field would leave its error behind the keyboard. */}
      <ScrollTargetField control={control} name="bio" scrollRef={scrollRef}>
        {({ onChange, ...field }) => (
          <TextField
            {...field}
            onChangeText={onChange}
            label={t('fields.bio')}
            placeholder={t('fields.bioPlaceholder')}
            hint={t('fields.bioHint')}
            characterLimit={BIO_LENGTH.max}
            multiline
          />
        )}
      </ScrollTargetField>
    </>
  );
}
