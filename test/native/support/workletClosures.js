// Finds the captures that fail on the UI thread, from the output of the worklets Babel plugin.
// The plugin replaces each worklet with a call of a factory, whose argument lists the captured variables.
import { readFileSync } from 'node:fs'
import { dirname, join } from 'node:path'

import { transformSync, traverse } from '@babel/core'

import { getProjectPath } from './projectFiles.js'

const BABEL_OPTIONS = { configFile: false, ast: true, code: false, parserOpts: { plugins: ['jsx'] }, plugins: ['react-native-worklets/plugin'] }

const isWorklet = (path) => path.isCallExpression() && path.get('callee').isFunctionExpression() && /Factory$/.test(path.node.callee.id?.name)
const getValue = (binding) => binding.path.isVariableDeclarator() && binding.path.get('id').isIdentifier() ? binding.path.get('init') : binding.path

function transformModule (filename, source = readFileSync(filename, 'utf8')) {
  const worklets = []
  let scope
  traverse(transformSync(source, { ...BABEL_OPTIONS, filename }).ast, {
    Program (path) {
      path.scope.crawl()
      scope = path.scope
    },
    CallExpression (path) {
      if (isWorklet(path)) worklets.push(path)
    }
  })
  return { scope, worklets }
}

const scopesByPath = new Map()

// Follows an import from the project to the exported declaration.
function resolveValue (binding, filename) {
  const specifier = binding.path.isImportSpecifier() ? binding.path.parent.source.value : ''
  if (!/^(#src\/|\.)/.test(specifier)) return getValue(binding)
  const modulePath = specifier.startsWith('#') ? getProjectPath(specifier.slice(1)) : join(dirname(filename), specifier)
  if (!scopesByPath.has(modulePath)) scopesByPath.set(modulePath, transformModule(modulePath).scope)
  return getValue(scopesByPath.get(modulePath).getBinding(binding.path.node.imported.name))
}

// The plugin also transforms the callbacks of a gesture with `disableReanimated`, which stay on the JavaScript thread.
function isJavaScriptThreadCallback (worklet) {
  const references = worklet.parentPath.isVariableDeclarator() ? worklet.scope.getBinding(worklet.parent.id.name).referencePaths : [worklet]
  return references.some(({ parentPath }) =>
    parentPath.isObjectProperty() && parentPath.parent.properties.some(({ key }) => key?.name === 'disableReanimated'))
}

// The plugin turns a worklet's declaration into a constant, which is not hoisted.
function isDeclaredLater (binding, worklet) {
  if (binding.kind !== 'const' || binding.scope.getFunctionParent() !== worklet.scope.getFunctionParent()) return false
  const declaration = binding.path.find((path) => path.parentPath.isBlock())
  const statement = worklet.find((path) => path.parent === declaration.parent)
  return statement.key < declaration.key
}

function findProblem ({ worklet, name, filename }) {
  const binding = worklet.scope.getBinding(name)
  if (!binding) return null
  if (isDeclaredLater(binding, worklet)) return 'is captured before its definition'
  if (isJavaScriptThreadCallback(worklet)) return null
  if (/^services$|Ref$/.test(name)) return 'cannot be copied to the UI thread'

  const references = worklet.get('callee').scope.getBinding(name).referencePaths
  const isCalled = references.some(({ key, listKey, parent }) => key === 'callee' || (listKey === 'arguments' && parent.callee.type === 'MemberExpression'))
  return isCalled && resolveValue(binding, filename).isFunction() ? 'is not a worklet' : null
}

/** Returns one sentence for each faulty capture in the module. `source` defaults to the content of `filename`. */
export function listClosureProblems (filename, source) {
  return transformModule(filename, source).worklets.flatMap((worklet) => worklet.node.arguments[0].elements.flatMap(({ name }) => {
    const problem = findProblem({ worklet, name, filename })
    return problem ? [`${name} ${problem}`] : []
  }))
}
