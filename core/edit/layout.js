export const FITS = ['contain', 'cover']

const INSET = { share: 1 / 3, margin: 48, top: 144 }

/** The colour behind everything. A background image covers it. */
export const backgroundColorOf = ({ background }) => background?.type === 'color' ? background.value : '#000000'

// Whole, even pixels: 4:2:0 video can't be placed between them.
export const even = (value) => 2 * Math.round(value / 2)

const whole = ({ width, height }) => ({ x: 0, y: 0, width, height })

/** Each duet layout's two areas of the frame: the clip's, then its partner's. */
export const LAYOUTS = {
  side: {
    label: 'Side by side',
    areas: ({ width, height }) => [0, width / 2].map((x) => ({ x, y: 0, width: width / 2, height }))
  },
  stack: {
    label: 'Stacked',
    areas: ({ width, height }) => [0, height / 2].map((y) => ({ x: 0, y, width, height: height / 2 }))
  },
  inset: {
    label: 'Inset',
    areas (frame) {
      const [width, height] = [even(frame.width * INSET.share), even(frame.height * INSET.share)]
      return [whole(frame), { x: frame.width - width - INSET.margin, y: INSET.top, width, height }]
    }
  }
}

/** `crop` is the part of the picture that shows, in fractions of it; `box` is where, in frame pixels. */
export function cover (picture, area, focus = 0.5) {
  const scale = Math.max(area.width / picture.width, area.height / picture.height)
  const width = Math.min(1, area.width / scale / picture.width)
  const height = Math.min(1, area.height / scale / picture.height)
  return { crop: { x: (1 - width) * focus, y: (1 - height) * focus, width, height }, box: { ...whole(area), ...area } }
}

function contain (picture, frame) {
  const scale = Math.min(frame.width / picture.width, frame.height / picture.height)
  const fitted = (side, room) => side * scale > room - 1 ? room : Math.max(2, even(side * scale))
  const [width, height] = [fitted(picture.width, frame.width), fitted(picture.height, frame.height)]
  const margin = (spare) => 2 * Math.floor(spare / 4)
  return {
    crop: { x: 0, y: 0, width: 1, height: 1 },
    box: { x: margin(frame.width - width), y: margin(frame.height - height), width, height }
  }
}

/**
 * What a clip draws, bottom first. `part` is the clip or its partner, and `sizeOf(part)` gives its
 * picture's upright display size.
 */
export function panesOf (clip, sizeOf, frame) {
  if (!clip.partner) {
    const place = clip.fit === 'cover' ? cover : contain
    return [{ part: clip, ...place(sizeOf(clip), frame, clip.focus) }]
  }
  const areas = LAYOUTS[clip.partner.layout].areas(frame)
  return [clip, clip.partner].map((part, index) => ({ part, ...cover(sizeOf(part), areas[index], part.focus) }))
}
