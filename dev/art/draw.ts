// Redraws the icons, the link preview and the sample GIFs. With the Inter font installed, run from the project's root:
// npx tsx dev/art/draw.ts
import { mkdir, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import sharp from 'sharp';
import gifSamples from '../../backend/src/services/chat/gifSamples.json';
import { animate } from './gif';
import { adaptiveIcon, favicon, icon, linkPreview, notificationIcon, splashIcon } from './mark';
import { scenes } from './scenes';

async function save(path: string, picture: Buffer) {
  await mkdir(dirname(path), { recursive: true });
  await writeFile(path, picture);
  console.log(`${path}  ${Math.ceil(picture.length / 1000)} KB`);
}

async function drawAll() {
  await save('assets/icon.png', await sharp(icon).removeAlpha().toBuffer());
  await save('assets/adaptive-icon.png', await sharp(adaptiveIcon).toBuffer());
  await save('assets/splash-icon.png', await sharp(splashIcon).toBuffer());
  await save('assets/notification-icon.png', await sharp(notificationIcon).toBuffer());
  await save('backend/public/icon.svg', favicon);
  await save('backend/public/preview.png', await sharp(linkPreview).png({ colours: 16, dither: 0 }).toBuffer());
  for (const sample of gifSamples) {
    const scene = scenes[sample.id];
    if (!scene) throw new Error(`scenes.ts has no scene for the GIF "${sample.id}".`);
    await save(`backend/public/gifs/${sample.id}.gif`, await animate(scene, sample));
  }
}

void drawAll();
