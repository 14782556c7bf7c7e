import { createContext } from "react";

/** Makes the whole app ignore touches for the length of a double tap. */
export const TouchBlockContext = createContext<(() => void) | null>(null);
