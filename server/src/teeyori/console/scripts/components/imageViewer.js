import { fetchResource } from '../api.js';
import { createElement } from '../dom.js';
import { t } from '../i18n.js';
import { createAsyncContent } from './asyncContent.js';
import { createIconButton } from './button.js';
import { createSkeleton } from './states.js';

/** An `img` element sends no bearer token, so the image is fetched and shown as a blob. */
async function fetchImage(url, label) {
  const blobUrl = URL.createObjectURL(await fetchResource(url));
  const image = createElement('img', { src: blobUrl, alt: label });
  await image.decode().finally(() => URL.revokeObjectURL(blobUrl));
  return image;
}

/**
 * An image with zoom and rotation. The pointer or the arrow keys pan the zoomed image.
 *
 * `onSettled(isLoaded)` is called after each attempt to load `url`.
 */
export function createImageViewer({ label, url, zoomShortcut, rotateShortcut, onSettled }) {
  let rotationDegrees = 0;
  const content = createAsyncContent({
    skeleton: createSkeleton('image'),
    fetchData: () => fetchImage(url, label),
    renderContent: (image) =>
      createElement('div', { class: 'viewer-canvas', onClick: handleImageClick }, image),
    onSettled,
  });
  const frame = createElement(
    'div',
    { class: 'viewer-frame', tabindex: '0', onPointerMove: panToPointer },
    content.element,
  );
  const zoomButton = createIconButton({
    label: t('viewer.zoom', label),
    icon: 'zoom',
    shortcut: zoomShortcut,
    'aria-pressed': 'false',
    onClick: toggleZoom,
  });
  const rotateButton = createIconButton({
    label: t('viewer.rotate', label),
    icon: 'rotate',
    shortcut: rotateShortcut,
    onClick: rotateImage,
  });

  function panTo(xRatio, yRatio) {
    frame.scrollTo(
      xRatio * (frame.scrollWidth - frame.clientWidth),
      yRatio * (frame.scrollHeight - frame.clientHeight),
    );
  }

  function panToPointer({ clientX, clientY, pointerType }) {
    // A touch scrolls the frame by itself.
    if (pointerType !== 'touch') {
      const { left, top, width, height } = frame.getBoundingClientRect();
      panTo((clientX - left) / width, (clientY - top) / height);
    }
  }

  function toggleZoom() {
    zoomButton.ariaPressed = frame.classList.toggle('zoomed');
    panTo(0.5, 0.5);
    frame.focus();
  }

  function handleImageClick(event) {
    toggleZoom();
    panToPointer(event);
  }

  function rotateImage() {
    rotationDegrees = (rotationDegrees + 90) % 360;
    frame.style.setProperty('--rotation', `${rotationDegrees}deg`);
    frame.classList.toggle('sideways', rotationDegrees % 180 !== 0);
  }

  const caption = createElement(
    'figcaption',
    {},
    createElement('span', {}, label),
    zoomButton,
    rotateButton,
  );
  return createElement('figure', { class: 'viewer' }, caption, frame);
}
