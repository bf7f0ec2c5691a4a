/** Skia's modules read CanvasKit as they are imported, so it has to be running first. */
export async function loadPictureKit () {
  // Where this symbol is missing, mediabunny would add it after Skia had named its methods without it.
  Symbol.dispose ??= Symbol('Symbol.dispose')
  const { startCanvasKit } = await import('./canvasKit.web')
  await startCanvasKit()
  return import('./kit')
}
