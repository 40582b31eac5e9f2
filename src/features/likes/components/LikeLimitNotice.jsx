import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components';
import { useIsLikeLimitReached } from '../queries';

/** Renders only while the member has no likes left today. */
export function LikeLimitNotice({ style }) {
  const { t } = useTranslation('likes');

  if (!useIsLikeLimitReached()) {
    return null;
  }
  return <Notice tone="accent" icon="timer-sand" message={t('limitNotice')} style={style} />;
}
