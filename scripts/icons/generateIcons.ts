import { writeFileSync } from "node:fs";

import sharp, { type Sharp } from "sharp";

import { BACKGROUND, FOREGROUND, SILHOUETTE } from "./artwork";
import { renderSvg } from "./renderSvg";
import { renderVectorDrawable } from "./renderVectorDrawable";
import type { Drawing } from "./Shape";

const ANDROID_DRAWABLES = "android/app/src/main/res/drawable";
const IOS_ASSETS = "ios/Emberbell/Images.xcassets";

const APP_ICON: Drawing = { size: 72, shapes: [...BACKGROUND, ...FOREGROUND] };
const LAUNCH_LOGO: Drawing = { size: 72, shapes: FOREGROUND };
const LAUNCH_LOGO_POINTS = 160;

function rasterize(drawing: Drawing, sizePx: number): Sharp {
  return sharp(Buffer.from(renderSvg(drawing, sizePx)));
}

function writeDrawable(name: string, drawing: Drawing, sizeDp: number): void {
  writeFileSync(
    `${ANDROID_DRAWABLES}/${name}.xml`,
    renderVectorDrawable(drawing, sizeDp),
  );
}

function writeAndroidIcons(): void {
  const layers = {
    background: BACKGROUND,
    foreground: FOREGROUND,
    monochrome: SILHOUETTE,
  };
  for (const [layer, shapes] of Object.entries(layers)) {
    writeDrawable(`ic_launcher_${layer}`, { size: 108, shapes }, 108);
  }
  writeDrawable("ic_notification", { size: 58, shapes: SILHOUETTE }, 24);
}

async function writeIosIcons(): Promise<void> {
  // The App Store rejects an icon with an alpha channel.
  await rasterize(APP_ICON, 1024)
    .removeAlpha()
    .toFile(`${IOS_ASSETS}/AppIcon.appiconset/AppIcon.png`);
  for (const scale of [2, 3]) {
    await rasterize(LAUNCH_LOGO, LAUNCH_LOGO_POINTS * scale).toFile(
      `${IOS_ASSETS}/LaunchLogo.imageset/LaunchLogo@${scale}x.png`,
    );
  }
}

async function writeReadmeIcon(): Promise<void> {
  const mask = `<svg width="512" height="512"><rect width="512" height="512" rx="115"/></svg>`;
  await rasterize(APP_ICON, 512)
    .composite([{ input: Buffer.from(mask), blend: "dest-in" }])
    .toFile("assets/icon/icon.png");
}

writeAndroidIcons();
void Promise.all([writeIosIcons(), writeReadmeIcon()]);
