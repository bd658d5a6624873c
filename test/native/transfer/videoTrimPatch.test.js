import { getFfmpegArguments } from '#dev/fakes/videoTrimHost.js'
import { readProjectFile } from '../support/projectFiles.js'

const readLibraryFile = (path) => readProjectFile(`node_modules/react-native-video-trim/${path}`)

// The command array is the statement before the library logs it.
function readNativeArguments (path) {
  const [, elements] = readLibraryFile(path).match(/cmds = (?:arrayOf\(|\[)(.*)[)\]]\n.*"extractAudio command:/)
  return elements.split(', ').map((element) => element.replaceAll('"', ''))
}

test.each([
  ['android/src/main/java/com/videotrim/BaseVideoTrimModule.kt', { inputPath: 'url', outputPath: 'outputFile' }],
  ['ios/VideoTrim.swift', { inputPath: 'destPath.path', outputPath: 'outputFile.path' }]
])('the fake runs FFmpeg with the arguments of the patched %s', (path, variableNames) => {
  expect(readNativeArguments(path)).toEqual(getFfmpegArguments(variableNames))
})

test('the patch for the installed version changes only the two command arrays', () => {
  const { version } = JSON.parse(readLibraryFile('package.json'))

  const changedLines = readProjectFile(`patches/react-native-video-trim+${version}.patch`).split('\n').filter((line) => /^[+-] /.test(line))

  expect(changedLines).toEqual(Array(4).fill(expect.stringContaining(' cmds = ')))
})

test.each(['android/src/main/java/com/videotrim/utils/VideoTrimmerUtil.kt', 'ios/VideoTrim.swift'])('%s names outputs with the prefix that the transcoder removes', (path) => {
  expect(readLibraryFile(path)).toContain('FILE_PREFIX = "trimmedVideo"')
})
