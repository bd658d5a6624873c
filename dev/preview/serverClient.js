// The preview's calls to the development server, including the proxies of the Node-side fakes.

export async function requestServer (path, options) {
  const { result, error } = await (await fetch(`/preview/${path}`, options)).json()
  if (error) throw Object.assign(new Error(error.message), { code: error.code })
  return result
}

export const postToServer = (path, body) => requestServer(path, { method: 'POST', body: JSON.stringify(body) })

export async function createHostProxies ({ deviceName, deviceState }) {
  const { modules } = await postToServer('describe', { deviceName })

  // Each argument is boxed, because JSON would turn an undefined array element into null.
  const createMethod = (moduleName, methodName) => (...args) => {
    const { os, freeByteCount, isOnline } = deviceState.get()
    const stateValues = { os, freeByteCount, isOnline }
    return postToServer('call', { deviceName, stateValues, moduleName, methodName, args: args.map((value) => ({ value })) })
  }
  const createProxy = (moduleName, members) => Object.fromEntries(Object.entries(members)
    .map(([name, { isMethod, value }]) => [name, isMethod ? createMethod(moduleName, name) : value]))

  return Object.fromEntries(Object.entries(modules).map(([moduleName, members]) => [moduleName, createProxy(moduleName, members)]))
}
