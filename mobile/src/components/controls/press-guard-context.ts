import { createContext } from 'react';

/**
 * Returns whether a press may act. A route refuses presses once another covers it, so the second
 * tap of a double tap cannot push a route twice. A modal stays on top, and resets it to null.
 */
export const PressGuardContext = createContext<(() => boolean) | null>(null);
