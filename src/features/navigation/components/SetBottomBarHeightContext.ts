import { createContext } from 'react';

/** Reports the height of the bars at the bottom of the window, above which the snackbar floats. */
export const SetBottomBarHeightContext = createContext<(height: number) => void>(() => undefined);
