import { object, string } from 'yup';

import { buildTextField } from '../../utils/validation';

export const MAX_NOTE_LENGTH = 300;

export const reportSchema = object({
  reason: string().required(),
  note: buildTextField({ max: MAX_NOTE_LENGTH }),
});
