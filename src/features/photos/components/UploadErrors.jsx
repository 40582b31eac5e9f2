import { FieldMessage } from '../../../components';
import { getErrorMessage } from '../../../i18n';

/** Lists each distinct cause of the failed uploads among `photos`. */
export function UploadErrors({ photos }) {
  const messages = photos
    .filter(({ status }) => status === 'failed')
    .map(({ error }) => getErrorMessage(error));

  return [...new Set(messages)].map((message) => <FieldMessage key={message} error={message} />);
}
