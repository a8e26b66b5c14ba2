import sharp from 'sharp';
import { createApi } from '@/api/client';
import { Device } from './device';

export const smallJpeg = () =>
  sharp({ create: { width: 64, height: 48, channels: 3, background: 'teal' } })
    .jpeg()
    .toBuffer();

/** A device signed in as `member`, calling `serverUrl` over HTTP. */
export async function deviceOf(member, serverUrl) {
  const device = await Device.open(createApi({ serverUrl, token: () => member.token }), member.user.id);
  device.jpeg = await smallJpeg();
  return device;
}
