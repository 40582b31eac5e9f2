import { createContext, useReducer } from 'react';
import { StyleSheet, View } from 'react-native';

import { SheetPanel } from './SheetPanel';

export const SheetDispatchContext = createContext(null);

/** `sheets` is in opening order. A closed sheet stays until its closing animation has ended. */
function reduceSheets(sheets, { type, id, props }) {
  const updateSheet = (changes) =>
    sheets.map((sheet) => (sheet.id === id ? { ...sheet, ...changes } : sheet));

  switch (type) {
    case 'render':
      return sheets.some((sheet) => sheet.id === id)
        ? updateSheet({ props, isOpen: true })
        : [...sheets, { id, props, isOpen: true }];
    case 'close':
      return updateSheet({ isOpen: false });
    case 'remove':
      return sheets.filter((sheet) => sheet.id !== id);
    default:
      throw new Error(`Unknown sheet action type: ${type}`);
  }
}

/**
 * Renders every open `Sheet` above `children`.
 *
 * Sheets are views in the app's window, not native modals: iOS refuses to present a modal while
 * another is open or closing, and a modal would cover the toast.
 */
export function SheetHost({ children }) {
  const [sheets, dispatch] = useReducer(reduceSheets, []);
  const topSheet = sheets.filter((sheet) => sheet.isOpen).at(-1);

  return (
    <SheetDispatchContext value={dispatch}>
      <View aria-hidden={Boolean(topSheet)} collapsable={false} style={styles.content}>
        {children}
      </View>
      {sheets.map(({ id, props, isOpen }) => (
        <View
          key={id}
          aria-hidden={id !== topSheet?.id}
          collapsable={false}
          style={StyleSheet.absoluteFill}
        >
          <SheetPanel
            {...props}
            isOpen={isOpen}
            onHidden={() => dispatch({ type: 'remove', id })}
          />
        </View>
      ))}
    </SheetDispatchContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
