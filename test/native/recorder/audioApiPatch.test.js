import { SAMPLE_RATE } from '#src/audio/constants.js'

import { readProjectFile } from '../support/projectFiles.js'

const readLibraryFile = (path) => readProjectFile(`node_modules/react-native-audio-api/${path}`)

test('the patched library keeps the recorder\'s listeners when stop() destroys their callers', () => {
  const [, destructor] = readLibraryFile('common/cpp/audioapi/events/EventCaller.hpp').match(/~EventCaller\(\) \{(.*?)unregisterCallback/s)

  expect(destructor).toMatch(/if \(Event == AudioEvent::AUDIO_READY \|\| Event == AudioEvent::RECORDER_ERROR\) \{\s+return;/)
})

test('the patched library opens every Android input stream in the format of a take', () => {
  const source = readLibraryFile('android/src/main/cpp/audioapi/android/core/AndroidAudioRecorder.cpp')

  expect(source.match(/set(SampleRate|ChannelCount)\(\d+\)/g)).toEqual([`setSampleRate(${SAMPLE_RATE})`, 'setChannelCount(1)'])
})
