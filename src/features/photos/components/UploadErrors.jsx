import { FieldMessage } from '../../../components';
import { getErrorMessage } from '../../../i18n';

/** The 413 of the server's body size limit has no error code. */
function getUploadErrorMessage(error) {
  return getErrorMessage(error.status === 413 ? { code: 'image_too_large' } : error);
}

/** Lists each distinct cause of the failed uploads among `photos`. */
export function UploadErrors({ photos }) {
  const messages = photos
    .filter(({ status }) => status === 'failed')
    .map(({ error }) => getUploadErrorMessage(error));

  return [...new Set(messages)].map((message) => <FieldMessage key={message} error={message} />);
}
