import { useSystemStore } from '../system/systemStore';

/** @type {import('../../../src/platform/types').Sharing} */
export const sharing = {
  shareText: async (sharedText) => useSystemStore.setState({ sharedText }),
  async shareJsonFile({ fileName, data }) {
    const file = new Blob([JSON.stringify(data, null, 2)], { type: 'application/json' });
    const link = document.createElement('a');
    link.href = URL.createObjectURL(file);
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
  },
};
