import Share from 'react-native-share';

/** @type {import('../types').Sharing} */
export const sharing = {
  async shareText(text) {
    await Share.open({ message: text, failOnCancel: false });
  },

  async shareJsonFile({ fileName, data }) {
    await Share.open({
      // With the singular `url` and `filename`, Android appends an extension and iOS does not.
      urls: [`data:application/json;base64,${encodeBase64(JSON.stringify(data, null, 2))}`],
      filenames: [fileName],
      // The library's Android file provider serves only the internal cache directory.
      useInternalStorage: true,
      failOnCancel: false,
    });
  },
};

function encodeBase64(text) {
  const bytes = new TextEncoder().encode(text);
  return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
}
