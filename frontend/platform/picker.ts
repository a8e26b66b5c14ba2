import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import { readRange } from './fileRange';
import { fingerprintOf, sampleRange } from './pictureMath';
import type { PickedFile, Picker } from './pictures.types';

/** Where Expo's modules write the copies that the shelf then takes over. */
const SCRATCH_FOLDERS = ['ImagePicker', 'Camera', 'ImageManipulator'];

async function fingerprint(file: File): Promise<string | undefined> {
  if (!file.size) return undefined;
  const sample = readRange(file.uri, sampleRange(file.size));
  return fingerprintOf(file.size, await digest(CryptoDigestAlgorithm.SHA256, sample));
}

async function describe(assets: ImagePicker.ImagePickerAsset[]): Promise<PickedFile[]> {
  const picked: PickedFile[] = [];
  for (const { uri, fileName, exif, width, height } of assets) {
    const exifTime: unknown = exif?.DateTimeOriginal;
    picked.push({
      file: uri,
      name: fileName ?? Paths.basename(uri),
      exifTime: typeof exifTime === 'string' ? exifTime : undefined,
      fingerprint: await fingerprint(new File(uri)).catch(() => undefined),
      pixels: width * height,
    });
  }
  return picked;
}

export const picker: Picker = {
  async pick(limit) {
    if (!(await ImagePicker.requestMediaLibraryPermissionsAsync()).granted) return 'denied';
    const { assets } = await ImagePicker.launchImageLibraryAsync({
      mediaTypes: ['images'],
      allowsMultipleSelection: true,
      orderedSelection: true,
      selectionLimit: await limit,
      exif: true,
      // With these two the picker copies each file as it is, and decodes nothing.
      quality: 1,
      preferredAssetRepresentationMode: ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Current,
    });
    return describe(assets ?? []);
  },
  async recover() {
    for (const name of SCRATCH_FOLDERS) {
      const folder = new Directory(Paths.cache, name);
      if (folder.exists) folder.delete();
    }
    // Android makes its copies during this call, so they are not among those just cleared.
    const result = await ImagePicker.getPendingResultAsync();
    return result && 'assets' in result ? describe(result.assets ?? []) : [];
  },
  release(uri) {
    const file = new File(uri as string);
    if (file.exists) file.delete();
  },
};
