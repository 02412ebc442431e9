/** Without a fallback, signs that the font lacks, such as ₱, would be drawn in a serif. */
export const fontFamily = (name: string) => `${name}, system-ui, sans-serif`;
