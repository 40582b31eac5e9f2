import { useScrollToTop } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentUser } from '../../../api/useCurrentUser';
import { images } from '../../../assets/images';
import { Button, EmptyState, LargeHeader, Screen } from '../../../components';
import { ROUTES } from '../../../routes/names';
import { VerifyToPostSheet } from '../components/VerifyToPostSheet';
import { usePosts } from '../queries';
import { PostList } from './PostList';

export function FeedScreen({ navigation }) {
  const { t } = useTranslation('feed');
  const { isVerified, verification } = useCurrentUser().profile;
  const query = usePosts();
  const listRef = useRef(null);
  const [isPromptOpen, setIsPromptOpen] = useState(false);

  useScrollToTop(listRef);

  function startPost() {
    if (isVerified) {
      navigation.navigate(ROUTES.COMPOSE_POST);
    } else {
      setIsPromptOpen(true);
    }
  }

  function openVerification() {
    setIsPromptOpen(false);
    navigation.navigate(ROUTES.VERIFICATION);
  }

  const composeButton = (
    <Button
      isCompact
      variant={isVerified ? 'primary' : 'tinted'}
      icon={isVerified ? 'plus' : 'lock-outline'}
      label={t('compose.action')}
      onPress={startPost}
    />
  );

  return (
    <Screen edges={['top']} header={<LargeHeader title={t('title')} right={composeButton} />}>
      <PostList
        ref={listRef}
        query={query}
        emptyState={
          <EmptyState
            image={images.ballOnTee}
            title={t('empty.title')}
            message={t('empty.message')}
            secondaryAction={{ label: t('empty.action'), onPress: startPost }}
          />
        }
      />
      <VerifyToPostSheet
        verification={verification}
        isOpen={isPromptOpen && !isVerified}
        onClose={() => setIsPromptOpen(false)}
        onVerify={openVerification}
      />
    </Screen>
  );
}
