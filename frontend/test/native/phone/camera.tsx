// Stand-ins for the camera, the picker and the image manipulator. A picture is a small file that states its size.
import { Directory, File, Paths } from 'expo-file-system';
import { createElement, useEffect, useImperativeHandle } from 'react';

const fresh = () => ({
  cameraAllowed: true,
  galleryAllowed: true,
  /** What the next pick returns: `{ name, width?, height?, exif?, header?, unreadable? }`. */
  gallery: [],
  /** What Android hands back after killing the app behind the picker. */
  pendingPick: [],
  /** The props of the camera view, while it runs. */
  view: undefined,
  pickerOptions: undefined,
  /** Each resize that was asked for, as `[width, height]`. */
  resizes: [],
  bitmapsHeld: 0,
  mostBitmapsHeld: 0,
});
export const lens = fresh();
export const resetLens = () => Object.assign(lens, fresh());

let written = 0;
export function writePicture(folderName, { header = '', ...picture }) {
  const folder = new Directory(Paths.cache, folderName);
  folder.create({ intermediates: true, idempotent: true });
  const file = new File(folder, `${++written}.jpg`);
  const text = header.padEnd(32) + JSON.stringify(picture).padEnd(200) + (picture.name ?? written);
  file.write(Uint8Array.from(text, (letter: string) => letter.charCodeAt(0)));
  return file.uri;
}

export function readPicture(uri) {
  return JSON.parse(String.fromCharCode(...new File(uri).bytesSync().slice(32, 232)));
}

const permission = (granted) => ({ granted, status: granted ? 'granted' : 'denied' });

function CameraView({ ref, ...props }) {
  useImperativeHandle(ref, () => ({
    takePictureAsync: async () => ({ uri: writePicture('Camera', { width: 3024, height: 4032 }) }),
  }));
  useEffect(() => {
    if (!lens.view) props.onCameraReady();
    lens.view = props;
  });
  useEffect(() => () => void (lens.view = undefined), []);
  return createElement('CameraView');
}

export const camera = {
  CameraView,
  Camera: {
    requestCameraPermissionsAsync: async () => permission(lens.cameraAllowed),
    getCameraPermissionsAsync: async () => permission(lens.cameraAllowed),
  },
};

function resultOf(files) {
  const assets = files.splice(0).map(({ width = 4032, height = 3024, exif, ...file }) => ({
    uri: writePicture('ImagePicker', { width, height, ...file }),
    fileName: file.name,
    width,
    height,
    exif,
  }));
  return assets.length > 0 ? { canceled: false, assets } : null;
}

export const imagePicker = {
  UIImagePickerPreferredAssetRepresentationMode: { Current: 'current' },
  requestMediaLibraryPermissionsAsync: async () => permission(lens.galleryAllowed),
  getPendingResultAsync: async () => resultOf(lens.pendingPick),
  async launchImageLibraryAsync(options) {
    lens.pickerOptions = options;
    return resultOf(lens.gallery) ?? { canceled: true, assets: null };
  },
};

function bitmap({ width, height }) {
  lens.mostBitmapsHeld = Math.max(lens.mostBitmapsHeld, ++lens.bitmapsHeld);
  return {
    width,
    height,
    release: () => (lens.bitmapsHeld -= 1),
    saveAsync: async (options) => ({
      width,
      height,
      base64: options.base64 ? 'cGljdHVyZQ==' : undefined,
      uri: writePicture('ImageManipulator', { width, height, ...options }),
    }),
  };
}

export const imageManipulator = {
  SaveFormat: { JPEG: 'jpeg', PNG: 'png', WEBP: 'webp' },
  ImageManipulator: {
    manipulate(source) {
      let size;
      return {
        resize: (to) => lens.resizes.push(Object.values((size = to))),
        async renderAsync() {
          const picture = typeof source === 'string' ? readPicture(source) : source;
          if (picture.unreadable) throw new Error('Could not load the image');
          return bitmap(size ?? picture);
        },
        release() {},
      };
    },
  },
};

export const haptics = {
  ImpactFeedbackStyle: { Light: 'light' },
  NotificationFeedbackType: { Success: 'success' },
  impactAsync: jest.fn(async () => {}),
  notificationAsync: jest.fn(async () => {}),
  selectionAsync: jest.fn(async () => {}),
};
