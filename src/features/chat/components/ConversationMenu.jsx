import { useTranslation } from 'react-i18next';

import { ListRow, ListSection, Sheet } from '../../../components';
import { getPartnerName } from '../partner';

export function ConversationMenu({
  isOpen,
  match,
  onClose,
  onOpenProfile,
  onOpenSafetyAdvice,
  onReport,
  onBlock,
}) {
  const { t } = useTranslation('chat');
  const isPartnerDeleted = match.partner.nickname === null;

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={getPartnerName(match)}>
      <ListSection>
        {match.partner.profile && (
          <ListRow icon="account-outline" title={t('menu.profile')} onPress={onOpenProfile} />
        )}
        <ListRow
          icon="shield-check-outline"
          title={t('menu.safetyAdvice')}
          onPress={onOpenSafetyAdvice}
        />
        <ListRow icon="alert-octagon-outline" title={t('menu.report')} onPress={onReport} />
        {!isPartnerDeleted && (
          <ListRow icon="cancel" tone="danger" title={t('menu.block')} onPress={onBlock} />
        )}
      </ListSection>
    </Sheet>
  );
}
