/** A phone enlarges text by itself; a browser does not enlarge sizes given in pixels. */
export const BROWSER_TEXT_SCALE: number = 1;
