import { useContext, useId, useLayoutEffect } from 'react';

import { SheetDispatchContext } from './SheetHost';

/**
 * A controlled bottom sheet: the backdrop, a swipe and the Android back button only call `onClose`.
 * See `SheetPanel` for the other props.
 *
 * The content renders in `SheetHost`, so it receives only the contexts above the host.
 */
export function Sheet({ isOpen, ...panelProps }) {
  return isOpen ? <SheetPortal {...panelProps} /> : null;
}

function SheetPortal(props) {
  const id = useId();
  const dispatch = useContext(SheetDispatchContext);

  useLayoutEffect(() => {
    dispatch({ type: 'render', id, props });
  }, [dispatch, id, props]);

  useLayoutEffect(() => {
    return () => dispatch({ type: 'close', id });
  }, [dispatch, id]);

  return null;
}
