import { createContext } from 'react';

/** True once the user chose to load every remote image of the surrounding HTML. */
export const ImageConsentContext = createContext(false);
