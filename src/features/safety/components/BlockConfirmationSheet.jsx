import { useTranslation } from 'react-i18next';

import { ConfirmationSheet } from '../../../components';
import { useBlockMember } from '../queries';
import { BlockEffects } from './BlockEffects';

/**
 * @param {object} props
 * @param {{userId: string, nickname: string} | null} props.target Null closes the sheet.
 * @param {() => void} props.onClose
 * @param {() => void} [props.onBlocked] Runs after `onClose`.
 */
export function BlockConfirmationSheet({ target, onClose, onBlocked }) {
  const { t } = useTranslation('safety');
  const block = useBlockMember({ onClose, onBlocked });

  if (!target) {
    return null;
  }
  return (
    <ConfirmationSheet
      isOpen
      onClose={onClose}
      title={t('block.title', { nickname: target.nickname })}
      confirmLabel={t('block.confirm')}
      onConfirm={() => block.mutate(target)}
      isLoading={block.isPending}
      isDestructive
    >
      <BlockEffects />
    </ConfirmationSheet>
  );
}
