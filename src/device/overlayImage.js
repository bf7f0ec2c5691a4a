import { loadPictureKit } from './picture/load'

/** A text or sticker as the bytes of a PNG at output resolution, centred on the overlay's own centre. */
export const drawOverlayPng = async (overlay, frame) => (await loadPictureKit()).overlayPng(overlay, frame)
