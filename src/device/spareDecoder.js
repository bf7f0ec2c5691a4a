import pLimit from 'p-limit'

/* The preview keeps up to three video decoders. A fourth is lent to one job at a time, until its promise settles. */

const queue = pLimit(1)

/** Waits only for the job that has it now. */
export const withSpareDecoderNext = pLimit(1)

export const withSpareDecoder = (work) => queue(() => withSpareDecoderNext(work))
