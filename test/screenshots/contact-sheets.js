const MAX_SHEET_WIDTH = 2000;
const MAX_SHOT_WIDTH = 640;

function getShownWidth(shot) {
  return Math.min(shot.width, MAX_SHOT_WIDTH);
}

function groupIntoSheets(shots) {
  const sheets = [];
  let remainingWidth = 0;
  for (const shot of shots) {
    if (getShownWidth(shot) > remainingWidth) {
      sheets.push([]);
      remainingWidth = MAX_SHEET_WIDTH;
    }
    sheets.at(-1).push(shot);
    remainingWidth -= getShownWidth(shot);
  }
  return sheets;
}

function renderFigure(shot) {
  return `<figure style="margin: 8px">
    <figcaption>${shot.name}</figcaption>
    <img width="${getShownWidth(shot)}" src="data:image/png;base64,${shot.image.toString("base64")}">
  </figure>`;
}

/** Puts `shots` (`{ name, width, image }`) side by side, and resolves with the sheets' paths. */
export async function writeContactSheets(browser, shots, pathPrefix) {
  const page = await browser.newPage();
  const paths = [];
  for (const [index, sheet] of groupIntoSheets(shots).entries()) {
    await page.setContent(
      `<main style="display: flex; width: max-content; background: #B8BAC2; font: 16px/24px sans-serif">
        ${sheet.map(renderFigure).join("")}
      </main>`,
    );
    const path = `${pathPrefix}-${index + 1}.png`;
    await page.locator("main").screenshot({ path });
    paths.push(path);
  }
  await page.close();
  return paths;
}
