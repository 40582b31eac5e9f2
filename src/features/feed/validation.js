import { object, string } from 'yup';

import { i18n } from '../../i18n';
import { getTextLength } from '../../utils/text';

export const MAX_CAPTION_LENGTH = 300;

export const captionSchema = object({
  caption: string().test(
    'length',
    () => i18n.t('feed:compose.captionTooLong', { limit: MAX_CAPTION_LENGTH }),
    (caption) => getTextLength(caption) <= MAX_CAPTION_LENGTH,
  ),
});
