// Mirrors the memory router's history, which the router does not expose, so that Back knows whether a previous screen exists.

import { getPathForUrl } from '#src/paths.js'

export function createNavigation (router) {
  let locations = [router.state.location]

  router.subscribe(({ location, historyAction }) => {
    const index = locations.findIndex(({ key }) => key === location.key)
    if (index >= 0) locations = locations.slice(0, index + 1)
    else locations = [...(historyAction === 'REPLACE' ? locations.slice(0, -1) : locations), location]
  })

  // Entries for the current screen are skipped: saving a take replaces the Recorder with the map that opened it.
  function goBack (fallbackPath) {
    const currentPathname = router.state.location.pathname
    const distance = [...locations].reverse().findIndex(({ pathname }) => pathname !== currentPathname)
    if (distance > 0) router.navigate(-distance)
    else router.navigate(fallbackPath, { replace: true })
  }

  function openUrl (url) {
    const path = getPathForUrl(url)
    if (path) router.navigate(path, { replace: path.split('?')[0] === router.state.location.pathname })
  }

  return { router, goBack, openUrl }
}
