// Set-up that the UI libraries require under Jest.
import { configure } from '@testing-library/react-native'
import { URL, URLSearchParams } from 'react-native/Libraries/Blob/URL'
import { setUpTests } from 'react-native-reanimated'

jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default)

// The router parses paths with these, and a phone has only React Native's subset of them.
Object.assign(globalThis, { URL, URLSearchParams })

setUpTests()
// Screens wait on real file I/O.
configure({ asyncUtilTimeout: 15000 })
// That I/O updates the store outside act(), so React must not expect it. The library's own calls still use act().
beforeEach(() => { globalThis.IS_REACT_ACT_ENVIRONMENT = false })
