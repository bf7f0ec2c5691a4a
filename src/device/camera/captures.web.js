/** A browser's capture is a Blob, which goes by itself once nothing refers to it. */
export const dropCapture = () => {}
