/* A camera frame as a file. Its bare planes are stored several times faster than a JPEG, and lose nothing. */
import { draw, toJpeg } from './canvas';

const BARE_FRAME = 'application/x-video-frame';
const HEADER_BYTES = 512;
/** High, since the shot is compressed again when it is reduced. */
const JPEG_QUALITY = 0.95;

/** Undefined for a frame whose planes cannot be read, or are not upright. */
async function barePlanes(
  frame: VideoFrame & { rotation?: number; flip?: boolean },
): Promise<Blob | undefined> {
  const { format, visibleRect, displayWidth, displayHeight, colorSpace } = frame;
  if (!format || !visibleRect || frame.rotation || frame.flip) return undefined;
  const planes = new Uint8Array(frame.allocationSize());
  await frame.copyTo(planes);
  const header: VideoFrameBufferInit = {
    format,
    codedWidth: visibleRect.width,
    codedHeight: visibleRect.height,
    displayWidth,
    displayHeight,
    colorSpace: colorSpace.toJSON(),
    timestamp: 0,
  };
  // Throws now, while the frame can still be stored as a JPEG, if it could not be read back.
  new VideoFrame(planes, header).close();
  return new Blob([JSON.stringify(header).padEnd(HEADER_BYTES), planes], { type: BARE_FRAME });
}

export async function storeFrame(frame: VideoFrame | ImageBitmap): Promise<Blob> {
  try {
    const bare = 'format' in frame && (await barePlanes(frame).catch(() => undefined));
    if (bare) return bare;
    const bitmap = await createImageBitmap(frame);
    return await toJpeg(draw(bitmap, bitmap), JPEG_QUALITY).finally(() => bitmap.close());
  } finally {
    frame.close();
  }
}

/** Decodes a stored frame, or any picture that the browser reads. */
export async function decodeOriginal(file: Blob): Promise<ImageBitmap> {
  if (file.type !== BARE_FRAME) return createImageBitmap(file);
  const header = JSON.parse(await file.slice(0, HEADER_BYTES).text()) as VideoFrameBufferInit;
  const frame = new VideoFrame(await file.slice(HEADER_BYTES).arrayBuffer(), header);
  return createImageBitmap(frame).finally(() => frame.close());
}
