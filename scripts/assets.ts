// Draws the app icons and splash from the mark, and copies in the icons and licences from npm.
import { copyFileSync, existsSync, readdirSync, readFileSync, writeFileSync } from "node:fs";

import { chromium } from "@playwright/test";

import { launchOptions } from "../test/support/chromium";

const MARK = readFileSync("assets/icons/ebbnote.svg", "utf8");

// `share` is how much of the picture's width the mark takes.
const PICTURES = {
  icon: { size: 1024, share: 0.64, ink: "#24201D", ground: "#E7E2DC" },
  "icon-dark": { size: 1024, share: 0.64, ink: "#E7E2DC", ground: "#24201D" },
  adaptive: { size: 1024, share: 0.44, ink: "#24201D" },
  notification: { size: 96, share: 1, ink: "#FFFFFF" },
  favicon: { size: 96, share: 0.8, ink: "#24201D", ground: "#E7E2DC" },
  splash: { size: 512, share: 1, ink: "#57534D" },
  "splash-dark": { size: 512, share: 1, ink: "#A8A29E" },
};

const LICENCES = [
  ["Geist", "SIL Open Font License 1.1", "@expo-google-fonts/geist/LICENSE_FONT"],
  ["Geist Mono", "SIL Open Font License 1.1", "@expo-google-fonts/geist-mono/LICENSE_FONT"],
  ["Heroicons", "MIT License", "heroicons/LICENSE"],
];

async function drawPictures() {
  const browser = await chromium.launch(launchOptions);
  for (const [name, { size, share, ink, ground = "none" }] of Object.entries(PICTURES)) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(`<body style="margin:0;height:100vh;display:grid;place-items:center;background:${ground};color:${ink}">
      <div style="display:grid;width:${share * 100}%">${MARK}</div>`);
    await page.screenshot({ path: `assets/brand/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

/** To add an icon, make an empty file with its Heroicons name. */
function refreshIcons() {
  for (const name of readdirSync("assets/icons")) {
    const source = `node_modules/heroicons/24/${name === "stop.svg" ? "solid" : "outline"}/${name}`;
    if (existsSync(source)) copyFileSync(source, `assets/icons/${name}`);
  }
}

function gatherLicences() {
  const licences = LICENCES.map(([work, licence, file]) => {
    const lines = readFileSync(`node_modules/${file}`, "utf8").replace(/\r|^-+$/gm, "");
    const paragraphs = lines.trim().split(/\n\s*\n/);
    return {
      work,
      licence,
      text: paragraphs.map((text) => text.replace(/\s+/g, " ")).join("\n\n"),
    };
  });
  writeFileSync("assets/licences.json", `${JSON.stringify(licences, null, 2)}\n`);
}

refreshIcons();
gatherLicences();
void drawPictures();
