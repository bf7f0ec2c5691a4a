/** Collects FFmpeg's inputs and filter chains. A stream is its label, and is used once. */
export function createGraph () {
  const inputs = []
  const chains = []

  function fork (streams, filters, count) {
    const outputs = Array.from({ length: count }, (_, index) => `[s${chains.length}_${index}]`)
    chains.push([streams, filters.join(',') || 'null', outputs].flat().join(''))
    return outputs
  }

  return {
    fork,
    pipe: (streams, filters) => fork(streams, filters, 1)[0],
    open: (args, streamIndex) => `[${inputs.push(args) - 1}:${streamIndex}]`,
    argsFor: (stream) => [...inputs.flat(), '-filter_complex', chains.join(';'), '-map', stream]
  }
}
