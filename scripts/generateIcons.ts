/** Renders the app and notification icons from scripts/icons/. Run: npx tsx scripts/generateIcons.ts */
import {mkdirSync} from 'node:fs';
import {dirname, resolve} from 'node:path';
import {fileURLToPath} from 'node:url';
import sharp from 'sharp';

const ROOT_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));
const ANDROID_DENSITIES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};
/** Keeps the mark inside the 66 dp safe circle of a 108 dp adaptive icon. */
const ADAPTIVE_MARK_SCALE = 0.62;

/** Renders an SVG at `scale` in the centre of a square of `size` pixels. Above 1, it is cropped. */
function renderSvg(name: string, size: number, scale = 1): Promise<Buffer> {
  const margin = Math.round((size * (1 - scale)) / 2);
  const image = sharp(resolve(ROOT_DIRECTORY, `scripts/icons/${name}.svg`)).resize(
    size - 2 * margin,
  );
  const framedImage =
    margin >= 0
      ? image.extend({
          top: margin,
          bottom: margin,
          left: margin,
          right: margin,
          background: '#0000',
        })
      : image.extract({top: -margin, left: -margin, width: size, height: size});
  return framedImage.png().toBuffer();
}

async function renderOpaqueIcon(size: number): Promise<Buffer> {
  const mark = await renderSvg('mark', size);
  const background = await renderSvg('background', size);
  return sharp(background)
    .composite([{input: mark}])
    .removeAlpha()
    .toBuffer();
}

async function writePng(path: string, image: Promise<Buffer>): Promise<void> {
  const outputPath = resolve(ROOT_DIRECTORY, path);
  mkdirSync(dirname(outputPath), {recursive: true});
  await sharp(await image)
    .png({compressionLevel: 9})
    .toFile(outputPath);
}

await writePng(
  'ios/Carreau/Images.xcassets/AppIcon.appiconset/AppIcon.png',
  renderOpaqueIcon(1024),
);

for (const [density, pixelsPerDp] of Object.entries(ANDROID_DENSITIES)) {
  const mipmapDirectory = `android/app/src/main/res/mipmap-${density}`;
  const adaptiveSize = 108 * pixelsPerDp;
  await writePng(`${mipmapDirectory}/ic_launcher.png`, renderOpaqueIcon(48 * pixelsPerDp));
  await writePng(
    `${mipmapDirectory}/ic_launcher_background.png`,
    renderSvg('background', adaptiveSize),
  );
  await writePng(
    `${mipmapDirectory}/ic_launcher_foreground.png`,
    renderSvg('mark', adaptiveSize, ADAPTIVE_MARK_SCALE),
  );
  await writePng(
    `${mipmapDirectory}/ic_launcher_monochrome.png`,
    renderSvg('monochrome', adaptiveSize, ADAPTIVE_MARK_SCALE),
  );
  await writePng(
    `android/app/src/main/res/drawable-${density}/ic_notification.png`,
    renderSvg('monochrome', 24 * pixelsPerDp, 1.35),
  );
}
