// The path of each screen, and the screen that a riffatlas:// link opens.

function withQuery (pathname, parameters) {
  const query = Object.entries(parameters)
    .filter(([, value]) => value)
    .map(([name, value]) => `${name}=${encodeURIComponent(value)}`)
    .join('&')
  return query ? `${pathname}?${query}` : pathname
}

export const paths = {
  home: () => '/',
  map: ({ projectId, focusClipId }) => withQuery(`/projects/${projectId}`, { focusClipId }),
  /** Without `projectId`, the take is saved to the Inbox. */
  recorder: ({ projectId, autoStart, replaceClipId, layerClipId } = {}) =>
    withQuery('/record', { projectId, autoStart, replaceClipId, layerClipId }),
  takeEditor: () => '/record/trim',
  editor: ({ projectId, clipId }) => `/projects/${projectId}/clips/${clipId}/edit`,
  effects: ({ projectId, clipId }) => `/projects/${projectId}/clips/${clipId}/effects`,
  lyrics: ({ projectId, clipId }) => `/projects/${projectId}/clips/${clipId}/lyrics`,
  layers: ({ projectId, layerGroupId }) => `/projects/${projectId}/layers/${layerGroupId}`,
  share: ({ projectId }) => `/projects/${projectId}/share`,
  join: ({ code } = {}) => withQuery('/join', { code }),
  signIn: () => '/sign-in',
  store: ({ productId } = {}) => withQuery('/store', { productId }),
  settings: () => '/settings',
  latency: () => '/settings/latency',
  storage: () => '/settings/storage',
  recentlyDeleted: () => '/settings/recently-deleted',
  about: () => '/settings/about',
  licenses: () => '/settings/about/licenses'
}

/** Returns null for a URL that names no screen. React Native's `URL` parses only http(s). */
export function getPathForUrl (url) {
  const [, screen, argument] = /^riffatlas:\/\/(\w+)\/?([^/?#]*)/i.exec(url ?? '') ?? []
  switch (screen?.toLowerCase()) {
    case 'record': return paths.recorder({ autoStart: true })
    case 'join': return paths.join({ code: argument })
    default: return null
  }
}
