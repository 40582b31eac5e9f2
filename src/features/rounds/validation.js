import { object, string } from 'yup';

import { getTextLength } from '../../utils/text';
import { buildMessage, buildTextField } from '../../utils/validation';

export const ROUND_TYPES = ['eighteen_holes', 'nine_holes', 'range', 'simulator'];
export const COST_SPLITS = ['each_pays_own', 'proposer_pays', 'undecided'];

const MAX_LOCATION_LENGTH = 60;

const locationField = buildTextField({ max: MAX_LOCATION_LENGTH });

export const invitationSchema = object({
  day: string().default('').required(buildMessage('rounds:validation.day')),
  teeTime: string().default('').required(buildMessage('rounds:validation.teeTime')),
  course: locationField
    .default('')
    .test(
      'required',
      buildMessage('rounds:validation.course'),
      (course) => getTextLength(course) > 0,
    ),
  type: string().default('eighteen_holes').oneOf(ROUND_TYPES),
  meetingPoint: locationField.default(''),
  costSplit: string().default('each_pays_own').oneOf(COST_SPLITS),
});
