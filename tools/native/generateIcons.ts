// Renders the launcher, notification and launch screen images from src/assets/logo.svg.
import {mkdirSync, readFileSync, writeFileSync} from 'node:fs';
import path from 'node:path';

import {Resvg} from '@resvg/resvg-js';
import {PNG} from 'pngjs';

import {REPOSITORY_ROOT} from '../common/repositoryRoot';
import {createLogoVariants} from './logoVariants';

const ANDROID_RESOURCES = 'android/app/src/main/res';
const ANDROID_DENSITY_SCALES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};
const IOS_CATALOG = 'ios/Baqueano/Images.xcassets';
const IOS_ICON_SIZE_PX = 1024;
const LAUNCH_LOGO_SIZE_DP = 112;
const PNG_COLOR_TYPE_RGB = 2;

const logo = createLogoVariants(
  readFileSync(path.join(REPOSITORY_ROOT, 'src/assets/logo.svg'), 'utf8'),
);

function renderPng(svg: string, sizePx: number): Buffer {
  const options = {fitTo: {mode: 'width', value: sizePx}, font: {loadSystemFonts: false}} as const;
  return new Resvg(svg, options).render().asPng();
}

function removeAlphaChannel(png: Buffer): Buffer {
  return PNG.sync.write(PNG.sync.read(png), {colorType: PNG_COLOR_TYPE_RGB});
}

function writeImage(relativePath: string, png: Buffer): void {
  const outputPath = path.join(REPOSITORY_ROOT, relativePath);
  mkdirSync(path.dirname(outputPath), {recursive: true});
  writeFileSync(outputPath, png);
}

function writeAndroidImages(type: string, name: string, svg: string, sizeDp: number): void {
  for (const [density, scale] of Object.entries(ANDROID_DENSITY_SCALES)) {
    writeImage(
      `${ANDROID_RESOURCES}/${type}-${density}/${name}.png`,
      renderPng(svg, sizeDp * scale),
    );
  }
}

writeAndroidImages('mipmap', 'ic_launcher', logo.rounded, 48);
writeAndroidImages('mipmap', 'ic_launcher_background', logo.adaptiveBackground, 108);
writeAndroidImages('mipmap', 'ic_launcher_foreground', logo.adaptiveForeground, 108);
writeAndroidImages('mipmap', 'ic_launcher_monochrome', logo.adaptiveMonochrome, 108);
writeAndroidImages('drawable', 'ic_notification', logo.notification, 24);
writeAndroidImages('drawable', 'launch_logo', logo.rounded, LAUNCH_LOGO_SIZE_DP);

const iconSet = `${IOS_CATALOG}/AppIcon.appiconset`;
// The App Store rejects a primary icon that has an alpha channel.
writeImage(`${iconSet}/icon.png`, removeAlphaChannel(renderPng(logo.square, IOS_ICON_SIZE_PX)));
writeImage(`${iconSet}/icon-dark.png`, renderPng(logo.mark, IOS_ICON_SIZE_PX));
writeImage(`${iconSet}/icon-tinted.png`, renderPng(logo.silhouette, IOS_ICON_SIZE_PX));
for (const scale of [2, 3]) {
  writeImage(
    `${IOS_CATALOG}/LaunchLogo.imageset/logo@${scale}x.png`,
    renderPng(logo.rounded, LAUNCH_LOGO_SIZE_DP * scale),
  );
}
