import { useMutation } from '@tanstack/react-query';

import { usePagedQuery } from '../../api/pagedQuery';
import { removeListedPost, removeUnavailablePost, updatePostLists } from '../../api/postLists';
import { createPost, deletePost, fetchPosts, setPostLike } from '../../api/posts';
import { queryClient } from '../../api/queryClient';
import { queryKeys } from '../../api/queryKeys';
import { clearPostDraft } from './store';

/** Lists the posts of `authorId`, or of every visible member, newest first. */
export function usePosts(authorId = null) {
  return usePagedQuery({
    queryKey: [...queryKeys.posts, { authorId }],
    fetchPage: (page) => fetchPosts(authorId, page),
  });
}

export function useCreatePost() {
  return useMutation({
    mutationFn: createPost,
    onSuccess: () => {
      clearPostDraft();
      // A reset loads only the first page again, and returns each list to its top.
      queryClient.resetQueries({ queryKey: queryKeys.posts });
    },
    meta: { hasErrorToast: false },
  });
}

export function useDeletePost() {
  return useMutation({
    mutationFn: deletePost,
    onSuccess: (_response, postId) => removeListedPost(postId),
  });
}

/** Returns the like state of `post`, in which a pending toggle already shows. */
export function usePostLike(post) {
  const mutation = useMutation({
    // Toggles of one post are sent one at a time, so that the server applies the last tap last.
    scope: { id: `postLike:${post.id}` },
    mutationFn: (isLiked) => setPostLike(post.id, isLiked),
    onSuccess: (likeState) =>
      updatePostLists((posts) =>
        posts.map((item) => (item.id === post.id ? { ...item, ...likeState } : item)),
      ),
    onError: (error) => error.code === 'post_not_found' && removeUnavailablePost(post.id),
  });
  const isLiked = mutation.isPending ? mutation.variables : post.isLiked;
  const otherLikeCount = post.likeCount - Number(post.isLiked);

  return {
    isLiked,
    likeCount: otherLikeCount + Number(isLiked),
    toggleLike: () => mutation.mutate(!isLiked),
  };
}
