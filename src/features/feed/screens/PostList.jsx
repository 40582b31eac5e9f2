import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationSheet, PagedList, showToast } from '../../../components';
import { ROUTES } from '../../../routes/names';
import { ReportSheet } from '../../safety/components/ReportSheet';
import { PostCard } from '../components/PostCard';
import { PostListSkeleton } from '../components/PostListSkeleton';
import { useDeletePost } from '../queries';

/** A `PagedList` of posts, with the sheets that their actions open. */
export function PostList({ onBlocked, ...listProps }) {
  const { t } = useTranslation('feed');
  const navigation = useNavigation();
  const deletion = useDeletePost();
  const [reportTarget, setReportTarget] = useState(null);
  const [postIdToDelete, setPostIdToDelete] = useState(null);

  function renderPost({ item: post }) {
    const { userId, nickname } = post.author;
    return (
      <PostCard
        post={post}
        // `pop` returns to the profile when the list was opened from it.
        onOpenAuthor={() => navigation.navigate(ROUTES.PROFILE_DETAIL, { userId }, { pop: true })}
        onReport={() => setReportTarget({ userId, nickname, postId: post.id })}
        onDelete={() => setPostIdToDelete(post.id)}
      />
    );
  }

  function handleDeletionSuccess() {
    setPostIdToDelete(null);
    showToast(t('deletion.success'), { tone: 'success' });
  }

  return (
    <>
      <PagedList
        skeleton={<PostListSkeleton />}
        keyExtractor={(post) => post.id}
        renderItem={renderPost}
        {...listProps}
      />
      <ReportSheet
        target={reportTarget}
        onClose={() => setReportTarget(null)}
        onBlocked={onBlocked}
      />
      <ConfirmationSheet
        isDestructive
        isOpen={postIdToDelete !== null}
        onClose={() => setPostIdToDelete(null)}
        title={t('deletion.title')}
        message={t('deletion.message')}
        confirmLabel={t('deletion.action')}
        isLoading={deletion.isPending}
        onConfirm={() => deletion.mutate(postIdToDelete, { onSuccess: handleDeletionSuccess })}
      />
    </>
  );
}
