import { createContext } from 'react';

/** Hands the error boundary an error from an event handler, which React would leave to end the process. */
export const ScreenErrorContext = createContext<(error: unknown) => void>(error => {
    throw error;
});
