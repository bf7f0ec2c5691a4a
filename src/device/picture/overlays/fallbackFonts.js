/** On a phone, Skia finds whatever our fonts lack among the system's. */
export const fallbackFontsFor = async () => []

export const spelledForFonts = (text) => text
