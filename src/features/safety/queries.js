import { useMutation } from '@tanstack/react-query';

import { buildPagesUpdater, usePagedQuery } from '../../api/pagedQuery';
import { removePostsByAuthor, removeUnavailablePost } from '../../api/postLists';
import { queryClient, reloadQueries, saveQueryCache } from '../../api/queryClient';
import { queryKeys } from '../../api/queryKeys';
import { createBlock, createReport, deleteBlock, fetchBlocks } from '../../api/safety';
import { showToast } from '../../components';
import { i18n } from '../../i18n';
import { usePlatform } from '../../platform';
import { reloadMemberQueries, removeCachedMember } from './memberCache';

function handleReportError({ code }, { targetUserId, postId }) {
  if (code === 'post_not_found') {
    removeUnavailablePost(postId);
  } else if (code === 'member_not_found') {
    removePostsByAuthor(targetUserId);
  }
}

export function useCreateReport() {
  return useMutation({
    mutationFn: createReport,
    onError: handleReportError,
    meta: { hasErrorToast: false },
  });
}

export function useBlockList() {
  return usePagedQuery({ queryKey: queryKeys.blocks, fetchPage: fetchBlocks });
}

/**
 * The mutation takes `{userId, nickname}`. The sheet's `onClose` and `onBlocked` run before the
 * member leaves the cache, which can unmount the sheet.
 */
export function useBlockMember({ onClose, onBlocked }) {
  const { version } = usePlatform().config;

  return useMutation({
    mutationFn: ({ userId }) => createBlock(userId),
    onSuccess: async (_response, { userId, nickname }) => {
      onClose();
      onBlocked?.();
      await removeCachedMember(userId);
      await saveQueryCache(version);
      reloadMemberQueries();
      reloadQueries(queryKeys.blocks);
      showToast(i18n.t('safety:block.done', { nickname }));
    },
  });
}

/** The mutation takes `{userId, nickname}`. */
export function useUnblockMember() {
  return useMutation({
    mutationFn: ({ userId }) => deleteBlock(userId),
    onSuccess: (_response, { userId, nickname }) => {
      queryClient.setQueryData(
        queryKeys.blocks,
        buildPagesUpdater((members) => members.filter((member) => member.userId !== userId)),
      );
      // The block cached this profile as unavailable.
      queryClient.removeQueries({ queryKey: [...queryKeys.profiles, userId] });
      reloadMemberQueries();
      reloadQueries(queryKeys.blocks);
      showToast(i18n.t('safety:unblock.done', { nickname }));
    },
  });
}
