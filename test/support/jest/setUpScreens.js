// Set-up that the UI libraries require under Jest.
import { configure } from '@testing-library/react-native'
import { setUpTests } from 'react-native-reanimated'

jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default)

setUpTests()
// Screens wait on real file I/O.
configure({ asyncUtilTimeout: 15000 })
// That I/O updates the store outside act(), so React must not expect it. The library's own calls still use act().
beforeEach(() => { globalThis.IS_REACT_ACT_ENVIRONMENT = false })
