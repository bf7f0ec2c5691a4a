// Everything that needs Skia, reached only through `loadPictureKit`. A second way in would put Skia in the web's first download.
export { createDirector } from './director'
export { overlayPng } from './overlays/png'
export { default as StickerIcon } from './overlays/StickerIcon'
export { findStickers } from './overlays/stickers'
export { canDraw } from './SkiaSurface'
export { default as Stage } from './Stage'
export { drawThumbnails } from './thumbnails'
