import type { ImageRequireSource } from 'react-native';

export const BITMAP_SCALE = 2;

const bitmapsByName = new Map<string, Promise<[string, ImageBitmap]>>();

async function loadBitmap(name: string, source: ImageRequireSource): Promise<[string, ImageBitmap]> {
  // On the web, Metro resolves an image to an object with the address of its smallest scale.
  const { uri } = source as unknown as { uri: string };
  const response = await fetch(uri.replace('.png', `@${BITMAP_SCALE}x.png`));
  return [name, await createImageBitmap(await response.blob())];
}

/** Fetches each image once, so that a change of style also works offline. */
export function loadBitmaps(images: Record<string, ImageRequireSource>): Promise<[string, ImageBitmap][]> {
  for (const [name, source] of Object.entries(images)) {
    if (!bitmapsByName.has(name)) bitmapsByName.set(name, loadBitmap(name, source));
  }
  return Promise.all(bitmapsByName.values());
}
