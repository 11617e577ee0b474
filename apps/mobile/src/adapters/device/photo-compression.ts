import { File } from "expo-file-system";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";

import type { CapturedPhoto } from "../photo-camera";

const MAX_LONG_SIDE_PX = 1600;
const JPEG_QUALITY = 0.8;

/** Returns the URI of a new file in the cache directory. */
async function savePortraitJpeg(sourceUri: string): Promise<string> {
  const context = ImageManipulator.manipulate(sourceUri);
  // The decoded size has the EXIF orientation applied, which the camera's reported size may not.
  const source = await context.renderAsync();
  // Android orients a photo by gravity, which is arbitrary when the device points at a table.
  if (source.width > source.height) context.rotate(90);
  context.resize({ height: Math.min(MAX_LONG_SIDE_PX, Math.max(source.width, source.height)) });
  const image = await context.renderAsync();
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  // The garbage collector does not know how large these native bitmaps are.
  for (const nativeObject of [image, source, context]) nativeObject.release();
  return uri;
}

export async function compressPhoto(photo: CapturedPhoto): Promise<Uint8Array> {
  const temporaryFiles = [new File(photo.uri)];
  try {
    const jpegFile = new File(await savePortraitJpeg(photo.uri));
    temporaryFiles.push(jpegFile);
    return await jpegFile.bytes();
  } finally {
    for (const file of temporaryFiles) if (file.exists) file.delete();
  }
}
