// A simulated phone in a temporary directory, on which the app runs without React. Its files and
// database outlive a process, so a test can kill the app at any native call and launch it again.
import { readdirSync } from 'node:fs'
import { mkdtemp, realpath, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { basename, join, relative } from 'node:path'

import { createFakeServiceFactories } from '#dev/fakes/createFakeServiceFactories.js'
import { createHostModules } from '#dev/fakes/createHostModules.js'
import { getDeviceDirectories } from '#dev/fakes/devicePaths.js'
import { createDeviceState } from '#dev/fakes/deviceState.js'
import { launchApp, startBackgroundServices } from '#src/actions/launch.js'
import { createServices } from '#src/createServices.js'
import { systemClock } from '#src/platform/systemClock.js'

import { createSimulatedProcess } from './simulatedProcess.js'

// Audio data is left out of the call log, which would otherwise retain every file.
const MAX_LOGGED_STRING_LENGTH = 1000
const truncateArgument = (value) => (typeof value === 'string' && value.length > MAX_LOGGED_STRING_LENGTH ? `<${value.length} characters>` : value)

export async function createSimulatedDevice ({
  state: initialState,
  clock = systemClock,
  host,
  backendConfig = null,
  createBilling,
  createMediaStore
} = {}) {
  const directory = await realpath(await mkdtemp(join(tmpdir(), 'riffatlas-device-')))
  const documentsDirectory = getDeviceDirectories(directory).documents
  const state = createDeviceState(initialState)
  const hostModules = createHostModules({ deviceDirectory: directory, deviceState: state })
  let faults = []
  let currentProcess = null
  let killCompletion

  const deviceHost = {
    pickFiles: async () => device.pickedFilePaths.map((path) => ({ path, name: basename(path) })),
    shareFile: async (file) => { device.sharedFiles.push(file) },
    ...host
  }

  function interceptCall (call) {
    device.calls.push({ ...call, args: call.args.map(truncateArgument) })
    const dueFaults = faults.filter((fault) => fault.matches(call) && --fault.remainingCallCount === 0)
    faults = faults.filter((fault) => !dueFaults.includes(fault))
    for (const fault of dueFaults) fault.trigger()
  }

  function addFault ({ callNumber = 1, matches = () => true }, trigger) {
    faults.push({ remainingCallCount: callNumber, matches, trigger })
  }

  function getProcess () {
    currentProcess ??= createSimulatedProcess({ deviceState: state, hostModules, host: deviceHost, clock, interceptCall })
    return currentProcess
  }

  const device = {
    directory,
    documentsDirectory,
    state,
    hostModules,
    calls: [],
    pickedFilePaths: [],
    sharedFiles: [],
    services: null,
    get modules () {
      return getProcess().modules
    },
    get platform () {
      return getProcess().platform
    },

    // The parameters of createServices and createApp for the current process.
    getAppParameters () {
      const { platform, clock } = getProcess()
      return { platform, clock, backendConfig, ...createFakeServiceFactories({ deviceState: state, hostModules, createBilling, createMediaStore }) }
    },
    async launch () {
      await killCompletion
      const services = createServices(device.getAppParameters())
      device.services = services
      await launchApp(services)
      await startBackgroundServices(services)
      return services
    },
    kill () {
      killCompletion = currentProcess?.kill() ?? killCompletion
      // Ends what the services hold outside the fakes, such as sockets. It may wait forever on a native call.
      device.services?.dispose().catch(() => {})
      currentProcess = null
      device.services = null
      faults = []
      return killCompletion
    },
    async relaunch () {
      await device.kill()
      return device.launch()
    },
    async remove () {
      await device.kill()
      await rm(directory, { recursive: true, force: true })
    },

    // Rejects the matching native call number callNumber, counted from now.
    failAtCall ({ error = new Error('Injected I/O failure'), ...selector } = {}) {
      addFault(selector, () => { throw error })
    },
    // Kills the process instead of running that call, and then resolves.
    killAtCall: (selector = {}) => new Promise((resolve) => addFault(selector, () => resolve(device.kill()))),

    listFiles: () => readdirSync(documentsDirectory, { recursive: true, withFileTypes: true })
      .filter((entry) => entry.isFile())
      .map((entry) => relative(documentsDirectory, join(entry.parentPath, entry.name)))
      .sort()
  }
  return device
}
