// Node's test environment with the outer realm's binary types, so that arrays from native addons
// and from Node's own modules pass instanceof and equality checks in a test.
const { TestEnvironment } = require('jest-environment-node')

const BINARY_TYPES = { ArrayBuffer, DataView, Float32Array, Float64Array, Int8Array, Int16Array, Int32Array, Uint8Array, Uint16Array, Uint32Array }

module.exports = class BinaryTypesEnvironment extends TestEnvironment {
  constructor (config, context) {
    super(config, context)
    Object.assign(this.global, BINARY_TYPES)
  }
}
