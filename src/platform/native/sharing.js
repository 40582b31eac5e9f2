import Share from 'react-native-share';

import { writeTemporaryFile } from './temporaryFiles';

/** @type {import('../types').Sharing} */
export const sharing = {
  async shareText(text) {
    await Share.open({ message: text, failOnCancel: false });
  },

  // The file stays until the next launch: on Android, `open` can resolve before the receiver reads it.
  async shareJsonFile({ fileName, data }) {
    const url = await writeTemporaryFile(fileName, JSON.stringify(data, null, 2));
    await Share.open({ url, type: 'application/json', failOnCancel: false });
  },
};
