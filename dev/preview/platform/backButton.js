import { BackHandler } from 'react-native';

/** Makes Escape act as Android's back button. react-native-web does not implement `BackHandler`. */
export function bindBackButton() {
  const listeners = new Set();

  BackHandler.addEventListener = (eventName, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  };

  // Text inputs stop the propagation of key events, so listen in the capture phase.
  window.addEventListener(
    'keydown',
    (event) => {
      const isInSystemSheet = event.target.closest('dialog') !== null;
      if (event.key === 'Escape' && !event.isComposing && !isInSystemSheet) {
        [...listeners].reverse().some((listener) => listener());
      }
    },
    { capture: true },
  );
}
