/** A phone has no way off a screen that the navigator does not see. The web twin does the work. */
export const useBrowserGuard = () => {};
