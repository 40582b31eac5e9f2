import { useMutation, useQueryClient } from '@tanstack/react-query';

import { buildPagesUpdater, usePagedQuery } from '../../api/pagedQuery';
import { createPost, deletePost, fetchPosts, setPostLike } from '../../api/posts';
import { queryKeys } from '../../api/queryKeys';
import { clearPostDraft } from './store';

function updatePostLists(queryClient, updatePosts) {
  queryClient.setQueriesData({ queryKey: queryKeys.posts }, buildPagesUpdater(updatePosts));
}

/** Lists the posts of `authorId`, or of every visible member, newest first. */
export function usePosts(authorId = null) {
  return usePagedQuery({
    queryKey: [...queryKeys.posts, { authorId }],
    fetchPage: (page) => fetchPosts(authorId, page),
  });
}

export function useCreatePost() {
  const queryClient = useQueryClient();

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
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: deletePost,
    onSuccess: (_response, postId) =>
      updatePostLists(queryClient, (posts) => posts.filter(({ id }) => id !== postId)),
  });
}

/** Returns the like state of `post`, in which a pending toggle already shows. */
export function usePostLike(post) {
  const queryClient = useQueryClient();
  const mutation = useMutation({
    // Toggles of one post are sent one at a time, so that the server applies the last tap last.
    scope: { id: `postLike:${post.id}` },
    mutationFn: (isLiked) => setPostLike(post.id, isLiked),
    onSuccess: (likeState) =>
      updatePostLists(queryClient, (posts) =>
        posts.map((item) => (item.id === post.id ? { ...item, ...likeState } : item)),
      ),
  });
  const isLiked = mutation.isPending ? mutation.variables : post.isLiked;
  const otherLikeCount = post.likeCount - Number(post.isLiked);

  return {
    isLiked,
    likeCount: otherLikeCount + Number(isLiked),
    toggleLike: () => mutation.mutate(!isLiked),
  };
}
