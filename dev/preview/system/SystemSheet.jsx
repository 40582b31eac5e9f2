import './system.css';

import { createPortal } from 'react-dom';

function showDialog(dialog) {
  dialog?.showModal();
}

/** A modal sheet of the simulated operating system. Its button calls `onConfirm`, then `onClose`. */
export function SystemSheet({ title, confirmLabel = 'Done', onConfirm, onClose, children }) {
  return createPortal(
    <dialog
      className="system-sheet"
      aria-label={title}
      closedby="any"
      ref={showDialog}
      onClose={onClose}
    >
      <form method="dialog" onSubmit={onConfirm}>
        <h2>{title}</h2>
        {children}
        <button type="submit">{confirmLabel}</button>
      </form>
    </dialog>,
    document.body,
  );
}
