/** Skia's modules read CanvasKit as they are imported, so it has to be running first. */
export async function loadPictureKit () {
  const { startCanvasKit } = await import('./canvasKit.web')
  await startCanvasKit()
  return import('./kit')
}
