import sharp from "sharp";

const MAX_SHEET_WIDTH = 2600;
const MAX_SHEET_HEIGHT = 1900;
const GAP = 12;
const LABEL_HEIGHT = 32;

function createLabel(name, width) {
  return Buffer.from(
    `<svg width="${width}" height="${LABEL_HEIGHT}"><text y="24" font-family="sans-serif" font-size="16" fill="white">${name}</text></svg>`
  );
}

/** Writes `screenshots` ({name, image}) as labeled grids to `pathPrefix`-N.png. */
export async function writeContactSheets(screenshots, viewport, pathPrefix) {
  const cellWidth = viewport.width + GAP;
  const cellHeight = viewport.height + LABEL_HEIGHT;
  const columnCount = Math.floor(MAX_SHEET_WIDTH / cellWidth);
  const cellCount = columnCount * Math.floor(MAX_SHEET_HEIGHT / cellHeight);

  for (let offset = 0; offset < screenshots.length; offset += cellCount) {
    const cells = screenshots.slice(offset, offset + cellCount);
    const layers = cells.flatMap(({ name, image }, index) => {
      const left = GAP + (index % columnCount) * cellWidth;
      const top = Math.floor(index / columnCount) * cellHeight;
      return [
        { input: createLabel(name, viewport.width), left, top },
        { input: image, left, top: top + LABEL_HEIGHT },
      ];
    });
    await sharp({
      create: {
        width: columnCount * cellWidth + GAP,
        height: Math.ceil(cells.length / columnCount) * cellHeight + GAP,
        channels: 3,
        background: "dimgray",
      },
    })
      .composite(layers)
      .toFile(`${pathPrefix}-${offset / cellCount + 1}.png`);
  }
}
