/** @type {import('../../../src/platform/types').ImageCache} */
export const imageCache = {
  preloadImages(uris) {
    for (const uri of uris) {
      new Image().src = uri;
    }
  },
  // A page cannot clear the browser's HTTP cache.
  clearImages: async () => {},
};
