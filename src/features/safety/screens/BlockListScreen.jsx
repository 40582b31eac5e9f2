import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { images } from '../../../assets/images';
import {
  ConfirmationSheet,
  EmptyState,
  Header,
  PagedList,
  Screen,
  Text,
} from '../../../components';
import { ROUTES } from '../../../routes/names';
import { spacing } from '../../../theme';
import { BlockedMemberRow } from '../components/BlockedMemberRow';
import { useBlockList, useUnblockMember } from '../queries';

export function BlockListScreen({ navigation }) {
  const { t } = useTranslation('safety');
  const query = useBlockList();
  const unblock = useUnblockMember();
  const [selectedMember, setSelectedMember] = useState(null);
  const closeSheet = () => setSelectedMember(null);

  const description = (
    <Text variant="small" color="textMuted" style={styles.description}>
      {t('blockList.description')}
    </Text>
  );

  return (
    <Screen header={<Header title={t('blockList.title')} onBack={() => navigation.goBack()} />}>
      <PagedList
        query={query}
        keyExtractor={(member) => member.userId}
        renderItem={({ item }) => <BlockedMemberRow member={item} onUnblock={setSelectedMember} />}
        ListHeaderComponent={query.data?.length > 0 ? description : null}
        emptyState={
          <EmptyState
            image={images.cartPath}
            title={t('blockList.empty.title')}
            message={t('blockList.empty.message')}
            secondaryAction={{
              label: t('blockList.empty.action'),
              onPress: () => navigation.navigate(ROUTES.SAFETY_ADVICE),
            }}
          />
        }
      />
      {selectedMember && (
        <ConfirmationSheet
          isOpen
          onClose={closeSheet}
          title={t('unblock.title', { nickname: selectedMember.nickname })}
          message={t('unblock.message')}
          confirmLabel={t('unblock.confirm')}
          onConfirm={() => unblock.mutate(selectedMember, { onSuccess: closeSheet })}
          isLoading={unblock.isPending}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  description: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
});
