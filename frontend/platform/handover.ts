import { EXPORT_MEDIA_TYPES, PAGE } from '@art-inventory/core/catalogue';
import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { CallFailure } from '@/api/failure';
import { formatFor } from './darkroom';
import { MINIATURE_QUALITY, type Handover, type Offer } from './handover.types';

const folder = () => new Directory(Paths.cache, 'exports');
let clearedSinceLaunch = false;

function clear(): void {
  if (folder().exists) folder().delete();
  clearedSinceLaunch = true;
}

/** A file outlives its share sheet, as the app that was chosen may read it later. The next launch removes it. */
function placeFor(fileName: string): File {
  if (!clearedSinceLaunch) clear();
  folder().create({ intermediates: true, idempotent: true });
  return new File(folder(), fileName);
}

function offerOf({ uri }: File, dialogTitle: string, mimeType: string): Offer {
  return () => shareAsync(uri, { mimeType, dialogTitle });
}

export const handover: Handover = {
  clear,

  async download({ url, headers, fileName, mediaType, signal, onProgress }) {
    const file = placeFor(fileName);
    let size = 0;
    try {
      await File.downloadFileAsync(url, file, {
        headers,
        signal,
        idempotent: true,
        onProgress({ bytesWritten, totalBytes }) {
          size = totalBytes;
          if (size > 0) onProgress(bytesWritten / size);
        },
      });
    } catch (error) {
      const diskIsFull = size > Paths.availableDiskSpace;
      // Android leaves what it had received.
      if (file.exists) file.delete();
      throw diskIsFull ? error : new CallFailure(signal.aborted ? 'cancelled' : 'unreachable');
    }
    return offerOf(file, fileName, mediaType);
  },

  async print(html, fileName) {
    const { uri } = await printToFileAsync({
      // iOS takes its margins from the option below, and Android from the page's style.
      html: Platform.OS === 'ios' ? html.replace('</style>', '@page { margin: 0 }</style>') : html,
      margins: { top: PAGE.top, bottom: PAGE.bottom, left: PAGE.side, right: PAGE.side },
      width: Math.round(PAGE.width),
      height: Math.round(PAGE.height),
      // Android would otherwise apply the phone's text size to the paper.
      textZoom: 100,
    });
    const file = placeFor(fileName);
    await new File(uri).move(file, { overwrite: true });
    return offerOf(file, fileName, EXPORT_MEDIA_TYPES.pdf);
  },

  async miniature(uri, width) {
    const format = formatFor(uri);
    const context = ImageManipulator.manipulate(uri);
    context.resize({ width });
    const image = await context.renderAsync().finally(() => context.release());
    const saved = await image
      .saveAsync({ format, compress: MINIATURE_QUALITY, base64: true })
      .finally(() => image.release());
    new File(saved.uri).delete();
    return `data:image/${format};base64,${saved.base64}`;
  },
};
