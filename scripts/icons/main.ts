import {mkdirSync} from 'node:fs';
import {dirname} from 'node:path';
import sharp, {type Sharp} from 'sharp';
import {
  adaptiveBackground,
  adaptiveForeground,
  logo,
  squareIcon,
} from './artwork';

const ANDROID = 'android/app/src/main';
const IOS = 'ios/Lull/Images.xcassets';
const DENSITIES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};

// Sizes in points.
const LEGACY_ICON = 48; // Android 7 has no adaptive icons.
const ADAPTIVE_LAYER = 108;
const LAUNCH_LOGO = 120;

function draw(svg: string, pixels: number): Sharp {
  return sharp(Buffer.from(svg)).resize(pixels, pixels);
}

function androidImages(density: string, scale: number): [string, Sharp][] {
  const mipmap = `${ANDROID}/res/mipmap-${density}`;
  const drawable = `${ANDROID}/res/drawable-${density}`;
  const layer = ADAPTIVE_LAYER * scale;
  return [
    [`${mipmap}/ic_launcher.png`, draw(logo, LEGACY_ICON * scale)],
    [`${mipmap}/ic_launcher_background.png`, draw(adaptiveBackground, layer)],
    [`${mipmap}/ic_launcher_foreground.png`, draw(adaptiveForeground, layer)],
    [`${drawable}/launch_logo.png`, draw(logo, LAUNCH_LOGO * scale)],
  ];
}

const images: [string, Sharp][] = [
  ...Object.entries(DENSITIES).flatMap(entry => androidImages(...entry)),
  [`${ANDROID}/ic_launcher-playstore.png`, draw(squareIcon, 512)],
  // The App Store refuses an icon that has an alpha channel.
  [
    `${IOS}/AppIcon.appiconset/AppIcon.png`,
    draw(squareIcon, 1024).removeAlpha(),
  ],
  ...[1, 2, 3].map((scale): [string, Sharp] => [
    `${IOS}/LaunchLogo.imageset/LaunchLogo@${scale}x.png`,
    draw(logo, LAUNCH_LOGO * scale),
  ]),
];

async function main(): Promise<void> {
  for (const [file, image] of images) {
    mkdirSync(dirname(file), {recursive: true});
    const {width} = await image.png({compressionLevel: 9}).toFile(file);
    console.log(`${file} (${width} px)`);
  }
}

main();
