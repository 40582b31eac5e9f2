import { useTranslation } from 'react-i18next';

import { ChipGroup, FieldMessage, FormTextField } from '../../../components';
import { PURPOSES } from '../../../utils/golf';
import { BIO_LENGTH } from '../validation';
import { ChoiceField } from './ChoiceField';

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
      <ChoiceField control={control} name="purposes" scrollRef={scrollRef}>
        {({ error, ...field }) => (
          <>
            <ChipGroup {...field} label={t('fields.purposes')} options={options} isMultiple />
            <FieldMessage error={error} />
          </>
        )}
      </ChoiceField>
      <FormTextField
        control={control}
        name="bio"
        label={t('fields.bio')}
        placeholder={t('fields.bioPlaceholder')}
        hint={t('fields.bioHint')}
        characterLimit={BIO_LENGTH.max}
        multiline
      />
    </>
  );
}
