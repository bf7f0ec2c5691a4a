import { Skia, TextAlign, TextDirection } from '@shopify/react-native-skia'
import { INK, inkOn, TEXT_FONTS } from '../../../theme/looks'
import { disposing, paintOf, record } from '../drawing'
import { spelledForFonts } from './fallbackFonts'
import { fontsFor } from './fonts'

const FONT_SIZE = 84
const WRAP_WIDTH = 880
const PADDING = { x: 30, y: 12 }
const PLATE_RADIUS = 24

const ALIGNMENTS = { left: TextAlign.Left, center: TextAlign.Center, right: TextAlign.Right }

const STARTS_RIGHT_TO_LEFT = /^\P{L}*[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/u

const COLORINGS = {
  none: (color) => ({ ink: color, shadows: [{ color: Skia.Color(INK.shadow), offset: { x: 0, y: 2 }, blurRadius: 4 }] }),
  solid: (color) => ({ ink: inkOn(color), plate: { color, opacity: 1 } }),
  soft: (color) => ({ ink: color, plate: { color: inkOn(color), opacity: 0.65 } })
}

function layOut (content, { font, align }, { ink, shadows = [] }, { provider, families }) {
  const { weight, lineHeight } = TEXT_FONTS[font]
  const textDirection = STARTS_RIGHT_TO_LEFT.test(content) ? TextDirection.RTL : TextDirection.LTR
  const builder = Skia.ParagraphBuilder.Make({ textAlign: ALIGNMENTS[align], textDirection }, provider)
  builder.pushStyle({
    color: Skia.Color(ink),
    fontFamilies: families,
    fontSize: FONT_SIZE,
    fontVariations: [{ axis: 'wght', value: weight }],
    heightMultiplier: lineHeight,
    halfLeading: true,
    shadows
  })
  builder.addText(content)
  const paragraph = builder.build()
  paragraph.layout(WRAP_WIDTH)
  return paragraph
}

/** A padded box around each line that has something on it. */
function lineBoxes (paragraph) {
  let bottom = 0
  return paragraph.getLineMetrics().flatMap(({ left, width, height }) => {
    bottom += height
    const box = { x: left - PADDING.x, y: bottom - height - PADDING.y, width: width + 2 * PADDING.x, height: height + 2 * PADDING.y }
    return width > 0 ? box : []
  })
}

// The boxes overlap, so they are made see-through together.
function drawPlate (canvas, own, boxes, { color, opacity }) {
  const [fill, veil] = [own(paintOf(color)), own(Skia.Paint())]
  veil.setAlphaf(opacity)
  canvas.saveLayer(veil)
  boxes.forEach((rect) => canvas.drawRRect({ rect, rx: PLATE_RADIUS, ry: PLATE_RADIUS }, fill))
  canvas.restore()
}

export async function drawText ({ content, style }) {
  const fonts = await fontsFor(content, style.font)
  const coloring = COLORINGS[style.plate](style.color)
  return disposing((own) => {
    const paragraph = own(layOut(spelledForFonts(content.trim()), style, coloring, fonts))
    const boxes = lineBoxes(paragraph)
    const left = Math.min(WRAP_WIDTH, ...boxes.map((box) => box.x))
    const right = Math.max(left, ...boxes.map((box) => box.x + box.width))
    const size = { width: right - left, height: paragraph.getHeight() + 2 * PADDING.y }
    const drawing = record({ x: -WRAP_WIDTH, y: -size.height, width: 2 * WRAP_WIDTH, height: 2 * size.height }, (canvas) => {
      canvas.translate(-(left + right) / 2, -paragraph.getHeight() / 2)
      if (coloring.plate) drawPlate(canvas, own, boxes, coloring.plate)
      paragraph.paint(canvas, 0, 0)
    })
    return { drawing, size }
  })
}
