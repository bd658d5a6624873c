// Counts React's commits in the preview, through the hook that React offers to its developer tools.

// Reloads the page. Resolves with a function that resolves with the number of commits so far.
export async function watchReactCommits (phone) {
  await phone.page.addInitScript(() => {
    globalThis.reactCommitCount = 0
    globalThis.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
      supportsFiber: true,
      renderers: new Map(),
      inject: () => 1,
      onCommitFiberRoot: () => { globalThis.reactCommitCount++ },
      onCommitFiberUnmount () {}
    }
  })
  await phone.reload()
  return () => phone.page.evaluate(() => globalThis.reactCommitCount)
}
