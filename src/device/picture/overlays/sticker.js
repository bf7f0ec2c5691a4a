import { FillType, PaintStyle, Skia, StrokeJoin } from '@shopify/react-native-skia'
import { turned } from '@sotto/core/edit/overlays'
import { parse } from 'react-native-svg'
import { INK } from '../../../theme/looks'
import { paintOf, record } from '../drawing'
import { STICKER_GRID, stickerXml } from './stickers'

const SIDE = 340
const BORDER = 1.1

// Skia's own SVG is a fixed-size bitmap in a browser. The stickers are all filled shapes, which stay sharp everywhere.
function shapesIn ({ children, props }, inherited) {
  const shape = { ...inherited, ...props }
  return children.length ? children.flatMap((child) => shapesIn(child, shape)) : [shape]
}

function ovalOutline ({ cx, cy, r, rx = r, ry = r, transform = 'rotate(0)' }) {
  const degrees = parseFloat(transform.slice('rotate('.length))
  const { x, y } = turned({ x: Number(rx), y: 0 }, degrees)
  const arc = `a${rx} ${ry} ${degrees} 0 0`
  return `M${cx - x} ${cy - y}${arc} ${2 * x} ${2 * y}${arc} ${-2 * x} ${-2 * y}Z`
}

function pathOf (own, shape) {
  const outline = own(Skia.Path.MakeFromSVGString(shape.d ?? ovalOutline(shape)))
  const fillType = shape.fillRule === 'evenodd' ? FillType.EvenOdd : FillType.Winding
  return own(own(Skia.PathBuilder.MakeFromPath(outline)).setFillType(fillType).build())
}

function borderPaint () {
  const paint = paintOf(INK.light)
  paint.setStyle(PaintStyle.Stroke)
  paint.setStrokeWidth(2 * BORDER)
  paint.setStrokeJoin(StrokeJoin.Round)
  return paint
}

/** A sticker with a die-cut border, which sets it off from any footage. */
export function drawSticker ({ content }) {
  let shapes
  parse(stickerXml(content), (root) => {
    shapes = shapesIn(root)
    return root
  })
  const drawing = record({ x: -SIDE, y: -SIDE, width: 2 * SIDE, height: 2 * SIDE }, (canvas, own) => {
    const paths = shapes.map((shape) => pathOf(own, shape))
    const border = own(borderPaint())
    canvas.translate(-SIDE / 2, -SIDE / 2)
    canvas.scale(SIDE / STICKER_GRID, SIDE / STICKER_GRID)
    paths.forEach((path) => canvas.drawPath(path, border))
    paths.forEach((path, index) => canvas.drawPath(path, own(paintOf(shapes[index].fill))))
  })
  return { drawing, size: { width: SIDE, height: SIDE } }
}
