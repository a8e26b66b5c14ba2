import { LIMITS } from '../limits';
import { readFileName, readMoment } from './fileNames';
import { newLotPause } from './pauses';

export interface PickedPhoto {
  name: string;
  exifTime?: string;
}

/** Orders `2` before `10`. */
const naturalKey = (text: string) => text.toLowerCase().replace(/\d+/g, (digits) => digits.padStart(20, '0'));

function compareNames(a: string, b: string): number {
  const [first, second] = [naturalKey(a), naturalKey(b)];
  return first < second ? -1 : Number(first > second);
}

/** The lots that the names spell out. Empty unless some object has numbered views. */
function lotsByName<Photo extends PickedPhoto>(photos: Photo[]): Photo[][] {
  const subjects = new Map<string, { photo: Photo; view: number; isNumbered: boolean }[]>();
  for (const photo of photos) {
    const named = readFileName(photo.name);
    if (named) subjects.set(named.subject, [...(subjects.get(named.subject) ?? []), { photo, ...named }]);
  }
  // "Dupont (1)" to "Dupont (80)" is a folder renamed in one go, not one object.
  const objects = [...subjects].filter(
    ([, views]) => views[0]?.isNumbered || (subjects.size > 1 && views.length <= LIMITS.photosPerLot),
  );
  if (!objects.some(([, views]) => views.some(({ view }) => view > 0))) return [];
  return objects
    .sort(([a], [b]) => compareNames(a, b))
    .map(([, views]) => views.sort((a, b) => a.view - b.view).map(({ photo }) => photo));
}

/** A photo with no time makes a lot by itself, after the others. */
function lotsByTime<Photo extends PickedPhoto>(photos: Photo[]): Photo[][] {
  const shots = [...photos]
    .sort((a, b) => compareNames(a.name, b.name))
    .map((photo) => ({ photo, at: readMoment(photo.exifTime) ?? readMoment(photo.name) }));
  const timed = shots
    .flatMap(({ photo, at }) => (at === undefined ? [] : { photo, at }))
    .sort((a, b) => a.at - b.at);
  const pauses = timed.map(({ at }, index) => at - (timed[index - 1]?.at ?? -Infinity));
  const threshold = newLotPause(pauses.slice(1));
  const lots: Photo[][] = [];
  for (const [index, { photo }] of timed.entries()) {
    if ((pauses[index] ?? 0) >= threshold) lots.push([]);
    lots.at(-1)?.push(photo);
  }
  return [...lots, ...shots.filter(({ at }) => at === undefined).map(({ photo }) => [photo])];
}

function withinCap<Photo>(lot: Photo[]): Photo[][] {
  const cap = LIMITS.photosPerLot;
  return Array.from({ length: Math.ceil(lot.length / cap) }, (_, index) =>
    lot.slice(index * cap, (index + 1) * cap),
  );
}

/** Sorts a selection into lots: by file name where the names number them, or else by the pauses between shots. */
export function proposeLots<Photo extends PickedPhoto>(photos: Photo[]): Photo[][] {
  const named = lotsByName(photos);
  const placed = new Set(named.flat());
  return [...named, ...lotsByTime(photos.filter((photo) => !placed.has(photo)))].flatMap(withinCap);
}
