// Lays screenshots out in labelled grids, so that one image shows many screens.
import { readFile } from 'node:fs/promises'

const COLUMN_COUNT = 5
const IMAGES_PER_SHEET = 10

const createFigure = async ({ name, path }, width) =>
  `<figure style="margin:0"><figcaption>${name}</figcaption><img width="${width}" src="data:image/png;base64,${await readFile(path, 'base64')}"></figure>`

// Resolves with the paths of the sheets.
export async function writeContactSheets ({ browser, screenshots, width, pathPrefix }) {
  const page = await browser.newPage()
  const sheetPaths = []
  for (let startIndex = 0; startIndex < screenshots.length; startIndex += IMAGES_PER_SHEET) {
    const figures = await Promise.all(screenshots.slice(startIndex, startIndex + IMAGES_PER_SHEET).map((screenshot) => createFigure(screenshot, width)))
    const columns = `repeat(${Math.min(COLUMN_COUNT, figures.length)},${width}px)`
    await page.setContent(`<main style="display:inline-grid;grid-template-columns:${columns};gap:12px;padding:12px;background:#d9d4c9;font:14px/24px monospace">${figures.join('')}</main>`)
    sheetPaths.push(`${pathPrefix}-${sheetPaths.length + 1}.png`)
    await page.locator('main').screenshot({ path: sheetPaths.at(-1) })
  }
  await page.close()
  return sheetPaths
}
