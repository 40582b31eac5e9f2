import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useId, useLayoutEffect } from 'react';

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
  // Undefined for a sheet that belongs to no screen.
  const navigation = useContext(NavigationContext);
  const { onClose } = props;

  useLayoutEffect(() => {
    dispatch({ type: 'render', id, props });
  }, [dispatch, id, props]);

  useLayoutEffect(() => {
    return () => dispatch({ type: 'close', id });
  }, [dispatch, id]);

  // A notification can open another screen, which the sheet would otherwise cover.
  useEffect(() => navigation?.addListener('blur', () => onClose()), [navigation, onClose]);

  return null;
}
