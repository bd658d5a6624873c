// Builds the memory router from the route table. Routes with a project id render only once that project has loaded.

import { createMemoryRouter } from 'react-router-native'
import { ErrorScreen } from './ErrorScreen.jsx'
import { ProjectRoute } from './ProjectRoute.jsx'
import { RootLayout } from './RootLayout.jsx'
import { Screen } from './Screen.jsx'

function createPageRoute ({ path, getPage }) {
  const screen = <Screen getPage={getPage} />
  return {
    path,
    element: path.includes(':projectId') ? <ProjectRoute>{screen}</ProjectRoute> : screen,
    errorElement: <ErrorScreen />
  }
}

export function createRouter ({ routes, initialPath }) {
  return createMemoryRouter(
    [{ element: <RootLayout />, errorElement: <ErrorScreen />, children: routes.map(createPageRoute) }],
    { initialEntries: [initialPath], future: { v7_relativeSplatPath: true } }
  )
}
