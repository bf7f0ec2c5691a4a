import pino from 'pino'

// An error's message can quote a handle or a text, so only its kind and its call sites are kept.
const withoutContent = (error) => ({
  type: error.name,
  code: error.code,
  at: error.stack?.split('\n').filter((line) => /^\s+at /.test(line)).map((line) => line.trim())
})

export const createLog = () => pino({ base: null, serializers: { err: withoutContent } })
