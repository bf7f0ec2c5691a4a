export const COLUMN_WIDTH = 480
export const TOUCH_TARGET = 44

/** For fields whose text the keyboard must neither correct nor learn. */
export const SECRET_INPUT = { autoCapitalize: 'none', autoComplete: 'off', autoCorrect: false, spellCheck: false }
