// A browser's Back button belongs to its history.
export function useBackButton () {}
