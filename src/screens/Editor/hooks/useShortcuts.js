/** Keyboard shortcuts are for browsers: React Native gives no key events outside a text field. */
export function useShortcuts () {}
