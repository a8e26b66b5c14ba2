import axios from 'axios';
import { CallFailure, failureOf } from '@/api/failure';
import { MINIATURE_QUALITY, type Handover } from './handover.types';

/** Time for a "Save as" dialog to be answered. */
const ADDRESS_LIFE_MS = 10 * 60_000;

function save(file: Blob, fileName: string): void {
  const href = URL.createObjectURL(file);
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
  setTimeout(() => URL.revokeObjectURL(href), ADDRESS_LIFE_MS);
}

let printFrame: HTMLIFrameElement | undefined;

const clear = () => printFrame?.remove();

/** expo-print ignores the HTML in a browser, so it goes in a hidden frame, where no script may run. */
async function loadFrame(html: string): Promise<HTMLIFrameElement> {
  clear();
  const frame = (printFrame = document.createElement('iframe'));
  frame.setAttribute('sandbox', 'allow-modals allow-same-origin');
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
  frame.srcdoc = html;
  await new Promise((loaded) => {
    frame.onload = loaded;
    document.body.append(frame);
  });
  return frame;
}

export const handover: Handover = {
  clear,

  async download({ url, headers, fileName, mediaType, signal, onProgress }) {
    const { data } = await axios
      .get<Blob>(url, {
        headers,
        signal,
        responseType: 'blob',
        onDownloadProgress: ({ progress = 0 }) => onProgress(progress),
      })
      .catch((error: unknown) => Promise.reject(failureOf(error)));
    // A Wi-Fi portal answers 200 with its own page.
    if (data.type !== mediaType) throw new CallFailure('unreachable');
    return async () => save(data, fileName);
  },

  async print(html, fileName) {
    const frame = await loadFrame(html);
    return async () => {
      // "Save as PDF" proposes the tab's title as the file's name.
      const { title } = document;
      document.title = fileName.replace(/\.pdf$/, '');
      frame.contentWindow?.print();
      document.title = title;
    };
  },

  async miniature(uri, width) {
    const picture = Object.assign(new Image(), { src: uri });
    await picture.decode();
    const height = Math.ceil((width * picture.height) / picture.width);
    const canvas = Object.assign(document.createElement('canvas'), { width, height });
    canvas.getContext('2d')?.drawImage(picture, 0, 0, width, height);
    return canvas.toDataURL('image/jpeg', MINIATURE_QUALITY);
  },
};
