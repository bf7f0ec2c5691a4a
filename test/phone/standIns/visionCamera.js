import { captureFile } from './expoCamera'

/** The front recorder begins this long after the back one. */
export const FRONT_LAG_MS = 120

export const multiCam = { combinations: [], session: null }

export const CommonResolutions = { HD_16_9: { width: 720, height: 1280 } }

export const NativePreviewView = () => null

function recorderFor (output) {
  const { input: { position: side } } = multiCam.session.connections.find(({ outputs }) => outputs.some((other) => other.output === output))
  let finish
  return {
    async startRecording (onFinished) {
      if (!multiCam.session.isRunning) throw new Error('The session is not running')
      const startedAt = performance.now() + (side === 'front' ? FRONT_LAG_MS : 0)
      const facts = { type: 'video', side, hasAudio: output.enableAudio }
      finish = () => onFinished(captureFile({ ...facts, durationMs: performance.now() - startedAt }).replace('file://', ''), 'stopped')
    },
    stopRecording: async () => finish()
  }
}

export const VisionCamera = {
  get supportsMultiCamSessions () { return multiCam.combinations.length > 0 },
  createDeviceFactory: async () => ({ supportedMultiCamDeviceCombinations: multiCam.combinations }),
  createPreviewOutput: () => ({}),
  createVideoOutput: (options) => ({ ...options, async createRecorder () { return recorderFor(this) } }),

  async createCameraSession (isMultiCam) {
    multiCam.session = {
      async configure (connections) {
        const canRunTogether = multiCam.combinations.some((devices) => connections.every(({ input }) => devices.includes(input)))
        if (connections.length > 1 && !(isMultiCam && canRunTogether)) throw new Error('These cameras can’t run together')
        this.connections = connections
      },
      async start () { this.isRunning = true },
      async stop () { this.isRunning = false },
      addOnErrorListener: () => ({ remove () {} })
    }
    return multiCam.session
  }
}
