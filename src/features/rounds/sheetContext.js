import { createContext } from 'react';

/** `openSheet({name, roundId})` of `RoundSheetProvider`. */
export const OpenRoundSheetContext = createContext(null);
