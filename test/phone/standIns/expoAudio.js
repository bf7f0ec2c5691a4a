import { useState } from 'react'

/* Players and recorders run on `Date.now()`, so fake timers move them. */

export const audioDevice = { isGranted: true, mode: null, players: [], recorders: [] }

export const RecordingPresets = { HIGH_QUALITY: { extension: '.m4a', ios: { outputFormat: 'aac ' }, android: { outputFormat: 'mpeg4' } } }

export const getRecordingPermissionsAsync = async () => ({ granted: audioDevice.isGranted })

export const requestRecordingPermissionsAsync = jest.fn(getRecordingPermissionsAsync)

export const setAudioModeAsync = jest.fn(async (mode) => { audioDevice.mode = mode })

class AudioRecorder {
  state = 'idle'
  uri = `file:///cache/recording-${audioDevice.recorders.push(this)}.m4a`

  async prepareToRecordAsync () { this.state = 'prepared' }

  record () {
    if (this.state !== 'prepared' || !audioDevice.mode?.allowsRecording) throw new Error('Recording is not allowed')
    Object.assign(this, { state: 'recording', startedAt: Date.now() })
  }

  /** What the system does when a call comes in. */
  pause () { Object.assign(this, { state: 'paused', pausedAt: Date.now() }) }

  getStatus () {
    if (this.state === 'released') throw new Error('The recorder was released')
    return { isRecording: this.state === 'recording', durationMillis: (this.pausedAt ?? Date.now()) - this.startedAt, metering: -30 }
  }

  async stop () { this.state = 'stopped' }

  release () { this.state = 'released' }
}

export const AudioModule = { AudioRecorder }

class AudioPlayer {
  isLoaded = true
  playing = false
  playbackRate = 1
  volumes = []
  mark = { at: 0, seconds: 0 }

  get volume () { return this.volumes.at(-1) ?? 1 }

  set volume (volume) { this.volumes.push(volume) }

  get currentTime () { return this.mark.seconds + (this.playing ? (Date.now() - this.mark.at) * this.playbackRate / 1000 : 0) }

  change (changes, seconds = this.currentTime) { Object.assign(this, { mark: { at: Date.now(), seconds } }, changes) }

  play () { this.change({ playing: true }) }

  pause () { this.change({ playing: false }) }

  setPlaybackRate (rate) { this.change({ playbackRate: Math.min(rate, 2) }) }

  async seekTo (seconds) { this.change({}, seconds) }

  addListener () { return { remove () {} } }

  remove () {}

  release () { this.isReleased = true }
}

export function createAudioPlayer (source, options) {
  const player = Object.assign(new AudioPlayer(), { source, options })
  audioDevice.players.push(player)
  return player
}

export const useAudioPlayer = (source) => useState(() => createAudioPlayer(source))[0]

export const useAudioPlayerStatus = ({ playing, currentTime }) => ({ playing, currentTime })
