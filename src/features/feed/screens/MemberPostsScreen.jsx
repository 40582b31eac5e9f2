import { useTranslation } from 'react-i18next';

import { images } from '../../../assets/images';
import { EmptyState, Header, Screen } from '../../../components';
import { usePosts } from '../queries';
import { PostList } from './PostList';

export function MemberPostsScreen({ navigation, route }) {
  const { t } = useTranslation('feed');
  const { userId, postId } = route.params;
  const query = usePosts(userId);
  const postIndex = query.data?.findIndex(({ id }) => id === postId);
  const goBack = () => navigation.goBack();

  return (
    <Screen header={<Header title={t('member.title')} onBack={goBack} />}>
      <PostList
        query={query}
        initialScrollIndex={postIndex > 0 ? postIndex : undefined}
        onBlocked={() => navigation.popToTop()}
        emptyState={
          <EmptyState
            image={images.ballOnTee}
            title={t('empty.title')}
            action={{ label: t('member.backToProfile'), onPress: goBack }}
          />
        }
      />
    </Screen>
  );
}
