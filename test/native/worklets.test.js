// The browser and Jest run worklets as ordinary functions, so only a phone would show these faults.
import { readdirSync } from 'node:fs'

import { getProjectPath, readProjectFile } from './support/projectFiles.js'
import { listClosureProblems } from './support/workletClosures.js'

const WORKLET_SOURCE_PATTERN = /'(worklet|react-native-reanimated|react-native-gesture-handler)'/

test('every worklet of the app captures only what works on the UI thread', () => {
  const paths = readdirSync(getProjectPath('src'), { recursive: true })
    .filter((path) => /\.jsx?$/.test(path) && WORKLET_SOURCE_PATTERN.test(readProjectFile(`src/${path}`)))

  expect(paths).toContain('editor/viewport.js')
  expect(paths.flatMap((path) => listClosureProblems(getProjectPath('src', path)).map((problem) => `${path}: ${problem}`))).toEqual([])
})

test.each([
  ['double is not a worklet', 'const double = (x) => 2 * x; function run () { "worklet"; return double(1) }'],
  ['double is not a worklet', 'function double (x) { return 2 * x } useDerivedValue(() => [1].map(double))'],
  ['msToFrames is not a worklet', 'import { msToFrames } from "#src/audio/constants.js"; useDerivedValue(() => msToFrames(1))'],
  ['double is captured before its definition', 'function run () { "worklet"; return double(1) } function double (x) { "worklet"; return 2 * x }'],
  ['widthRef cannot be copied to the UI thread', 'const widthRef = useRef(0); useDerivedValue(() => widthRef.current)']
])('the check reports that %s in: %s', (expectedProblem, source) => {
  expect(listClosureProblems(getProjectPath('src/example.js'), source)).toEqual([expectedProblem])
})
