import { object, string } from 'yup';

import { i18n } from '../../i18n';
import { getTextLength, trimText } from '../../utils/text';

export const ROUND_TYPES = ['eighteen_holes', 'nine_holes', 'range', 'simulator'];
export const COST_SPLITS = ['each_pays_own', 'proposer_pays', 'undecided'];

const MAX_LOCATION_LENGTH = 60;

const locationField = string()
  .transform(trimText)
  .test(
    'max',
    () => i18n.t('rounds:validation.tooLong', { max: MAX_LOCATION_LENGTH }),
    (text) => getTextLength(text) <= MAX_LOCATION_LENGTH,
  );

export const invitationSchema = object({
  day: string()
    .default('')
    .required(() => i18n.t('rounds:validation.day')),
  teeTime: string()
    .default('')
    .required(() => i18n.t('rounds:validation.teeTime')),
  course: locationField.default('').test(
    'required',
    () => i18n.t('rounds:validation.course'),
    (course) => getTextLength(course) > 0,
  ),
  type: string().default('eighteen_holes').oneOf(ROUND_TYPES),
  meetingPoint: locationField.default(''),
  costSplit: string().default('each_pays_own').oneOf(COST_SPLITS),
});
