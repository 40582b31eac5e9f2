import { object } from 'yup';

import { buildTextField } from '../../utils/validation';

export const MAX_CAPTION_LENGTH = 300;

export const captionSchema = object({
  caption: buildTextField({ max: MAX_CAPTION_LENGTH }),
});
