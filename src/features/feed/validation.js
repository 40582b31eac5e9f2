import { object, string } from 'yup';

import { i18n } from '../../i18n';
import { getTextLength } from '../../utils/text';

export const CAPTION_LIMIT = 300;

export const captionSchema = object({
  caption: string().test(
    'length',
    () => i18n.t('feed:compose.captionTooLong', { limit: CAPTION_LIMIT }),
    (caption) => getTextLength(caption) <= CAPTION_LIMIT,
  ),
});
