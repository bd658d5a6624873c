// Classifies the output route from AudioManager.getDevicesInfo(). iOS lists the current route's port
// types under availableOutputs; Android lists every connected device there.

// 'Other (n)' carries an Android AudioDeviceInfo type: 11 USB device, 22 USB headset, 26 BLE headset.
const WIRED_CATEGORIES = ['Headphones', 'USBAudio', 'Wired Headset', 'Wired Headphones', 'Other (11)', 'Other (22)']
const BLUETOOTH_CATEGORIES = ['BluetoothA2DPOutput', 'BluetoothHFP', 'BluetoothLE', 'Bluetooth A2DP', 'Bluetooth SCO', 'Other (26)']

function getOutputType (outputs) {
  const hasCategory = (categories) => outputs.some(({ category }) => categories.includes(category))
  if (hasCategory(WIRED_CATEGORIES)) return 'wired'
  return hasCategory(BLUETOOTH_CATEGORIES) ? 'bluetooth' : 'speaker'
}

export function describeRoute ({ availableInputs, availableOutputs }) {
  const outputType = getOutputType(availableOutputs)
  return {
    outputType,
    hasEarphones: outputType !== 'speaker',
    deviceKey: [...availableInputs, ...availableOutputs].map(({ id }) => id).sort().join()
  }
}
