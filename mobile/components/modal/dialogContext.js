import { createContext, useContext } from 'react';

export const DialogContext = createContext(null);

/** `{ tell, ask }`, in place of Alert.alert, which does nothing in a browser. `ask` resolves to the answer. */
export const useDialog = () => useContext(DialogContext);
