import { useTranslation } from 'react-i18next';

import { Button, FieldMessage, FormTextField, Sheet, Text } from '../../../components';
import { useInvitationForm } from '../useInvitationForm';
import { COST_SPLITS, ROUND_TYPES } from '../validation';
import { OptionField } from './OptionField';
import { ScheduleFields } from './ScheduleFields';

export function RoundInvitationSheet({ isOpen, onClose, match }) {
  const { t } = useTranslation('rounds');
  const { control, errors, submitForm, closeForm } = useInvitationForm(match.id, isOpen, onClose);
  const hasErrors = Object.keys(errors).length > 0;

  return (
    <Sheet
      isOpen={isOpen}
      onClose={closeForm}
      title={t('invitation.title')}
      footer={
        <>
          {/* The invalid field can be scrolled out of view. */}
          {hasErrors && <FieldMessage error={errors.root?.message ?? t('validation.summary')} />}
          <Button label={t('invitation.submit')} onPress={submitForm} />
        </>
      }
    >
      <Text variant="small" color="textMuted">
        {t('bookingNote')}
      </Text>
      <ScheduleFields control={control} sharedDays={match.partner.profile?.overlappingDays ?? []} />
      <FormTextField
        control={control}
        name="course"
        label={t('invitation.course')}
        placeholder={t('invitation.coursePlaceholder')}
        autoCapitalize="words"
        returnKeyType="done"
      />
      <FormTextField
        control={control}
        name="meetingPoint"
        label={t('invitation.meetingPoint')}
        placeholder={t('invitation.meetingPointPlaceholder')}
        returnKeyType="done"
      />
      <OptionField
        control={control}
        name="type"
        label={t('invitation.type')}
        options={ROUND_TYPES.map((value) => ({ value, label: t(`types.${value}`) }))}
      />
      <OptionField
        control={control}
        name="costSplit"
        label={t('invitation.costSplit')}
        options={COST_SPLITS.map((value) => ({ value, label: t(`costOptions.${value}`) }))}
      />
    </Sheet>
  );
}
