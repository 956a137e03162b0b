/**
 * Zod is large, so the app loads it after its first screen. This must stay the only way in: Metro
 * moves whatever two lazy imports share into a file that is fetched at the start.
 */
export const loadSchemas = () => import('./validation.js');
