import which from 'which'

const NAMES = ['chromium', 'chromium-browser', 'google-chrome']

function findChromium () {
  const found = process.env.CHROMIUM_PATH ?? NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean)
  if (!found) throw new Error('Install Chromium, or set CHROMIUM_PATH to its executable.')
  return found
}

/** Playwright's launch options for the system's Chromium, with its fake camera and microphone. */
export const launchOptions = ({ cameras = 1, microphoneWav } = {}) => ({
  executablePath: findChromium(),
  args: [
    `--use-fake-device-for-media-stream=device-count=${cameras}`,
    ...(microphoneWav ? [`--use-file-for-fake-audio-capture=${microphoneWav}`] : []),
    '--enable-unsafe-swiftshader',
    '--disable-quic'
  ]
})
