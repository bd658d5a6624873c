// Gives common components and hooks the shell's registries. The value never changes, so reading it causes no render.

import { createContext, useContext } from 'react'

export const ShellContext = createContext(null)

export function useShell () {
  return useContext(ShellContext)
}
