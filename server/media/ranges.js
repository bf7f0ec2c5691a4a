import parseRange from 'range-parser'

const UNSATISFIABLE = -1

/** How to answer a `Range` header: the status, the headers and the bytes from `start` up to `end`. */
export function rangeAnswer (size, header) {
  const ranges = header?.startsWith('bytes=') ? parseRange(size, header, { combine: true }) : []
  const answer = (status, start, end, headers) =>
    ({ status, start, end, headers: { 'Accept-Ranges': 'bytes', 'Content-Length': end - start, ...headers } })

  if (ranges === UNSATISFIABLE) return answer(416, 0, 0, { 'Content-Range': `bytes */${size}` })
  if (ranges.length !== 1) return answer(200, 0, size)
  const [{ start, end }] = ranges
  return answer(206, start, end + 1, { 'Content-Range': `bytes ${start}-${end}/${size}` })
}
