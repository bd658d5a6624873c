// Rewrites the two ES module expressions that Jest's CommonJS loader cannot evaluate: import.meta and import().
const { dirname } = require('node:path')
const { pathToFileURL } = require('node:url')

module.exports = ({ template, types }) => ({
  visitor: {
    MetaProperty (path, { filename }) {
      if (path.node.meta.name !== 'import') return
      path.replaceWith(types.valueToNode({ filename, dirname: dirname(filename), url: pathToFileURL(filename).href }))
    },
    CallExpression (path) {
      if (!types.isImport(path.node.callee)) return
      path.replaceWith(template.expression.ast`Promise.resolve().then(() => require(${path.node.arguments[0]}))`)
    }
  }
})
