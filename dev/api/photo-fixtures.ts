import sharp, { type Sharp } from 'sharp';

export function createPlainImage(width = 640, height = 480): Sharp {
  return sharp({ create: { width, height, channels: 3, background: 'tomato' } });
}

export function createJpeg(width?: number, height?: number): Promise<Buffer> {
  return createPlainImage(width, height).jpeg().toBuffer();
}

/** Returns a small JPEG whose frame header declares `edge` x `edge` pixels. */
export async function createJpegWithDeclaredEdge(edge: number): Promise<Buffer> {
  const jpeg = await createJpeg();
  const frameHeaderOffset = jpeg.indexOf(Buffer.from([0xff, 0xc0]));
  jpeg.writeUInt16BE(edge, frameHeaderOffset + 5);
  jpeg.writeUInt16BE(edge, frameHeaderOffset + 7);
  return jpeg;
}

/** Builds the body of `POST /analyse`. */
export function createScanForm(photos: Buffer[], fields: Record<string, string> = {}): FormData {
  const form = new FormData();
  for (const photo of photos) {
    form.append('photos', new Blob([new Uint8Array(photo)], { type: 'image/jpeg' }), 'photo.jpg');
  }
  for (const [name, value] of Object.entries(fields)) form.append(name, value);
  return form;
}
