/** In a browser, `guardPress` covers text fields too. */
export const useTouchGuard = () => undefined;
