// Starts one of the programs that the README lists as prerequisites.

import { spawn } from 'node:child_process'
import { once } from 'node:events'

export async function spawnProgram (program, programArguments, options) {
  const child = spawn(program, programArguments, options)
  const exitPromise = new Promise(resolve => child.once('exit', resolve))
  try {
    await once(child, 'spawn')
  } catch (error) {
    throw new Error(`Cannot start "${program}" (${error.code}). The README lists it under the prerequisites.`, { cause: error })
  }
  return { child, exitPromise }
}
