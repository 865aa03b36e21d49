import { createContext } from 'react';

/** The phase of the enclosing sheet, 'opening' or 'open', and null outside a sheet. */
export const SheetContext = createContext(null);
