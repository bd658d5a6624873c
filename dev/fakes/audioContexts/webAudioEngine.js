// The engine of a fake context that runs each command at once on a real Web Audio context, live or offline.

export function createWebAudioEngine (engineContext) {
  const engineNodes = new WeakMap()
  const toSeconds = (frame) => frame / engineContext.sampleRate

  function startSource ({ source, startFrame }) {
    const engineSource = engineNodes.get(source)
    if (source.onEnded) engineSource.onended = () => source.onEnded?.({})
    engineSource.start(toSeconds(startFrame))
  }

  return {
    getCurrentTime: () => engineContext.currentTime,
    runCommand: (command) => command(engineContext, engineNodes),
    connect: (node, destination) => engineNodes.get(node).connect(engineNodes.get(destination)),
    disconnect: (node) => engineNodes.get(node).disconnect(),
    startSource,
    stopSource: ({ source, stopFrame }) => engineNodes.get(source).stop(toSeconds(stopFrame)),
    resume: () => engineContext.resume(),
    suspend: () => engineContext.suspend(),
    render: () => engineContext.startRendering()
  }
}
