/* What the names of picked files say about their lots. */

const stemOf = (name: string) =>
  name
    .replace(/\.[a-z]\w{1,4}$/i, '')
    .trim()
    .toLowerCase();

/** `12_1`, `12-2`, `12 (3)`, `12.4`, `vase 2`, and `12b`. */
const VIEW = /^(.*?[^\s_.-])(?:\s*\((\d{1,2})\)|[\s_.-]+(\d{1,2}|[a-z])|(?<=\d)([a-z]))$/;
const LOT_NUMBER = /^(?:(?:lot|no|n°|#)[\s_.-]*)?0*(\d{1,6})[\s_-]*(bis|ter|[a-z])?$/;
/** Names that a camera or an app gave, whose counters and dates say nothing about lots. */
const AUTOMATIC =
  /^(?:_?(?:img|image|dsc[fn]?|pxl|photo|pic|picture|scan|screenshot|whatsapp|signal|capture)(?![a-z])|p\d{7})|\d{4}[_.-]?\d\d[_.-]?\d\d/;

interface NamedView {
  /** The same for every photo of one object. */
  subject: string;
  /** 0 for a name without one, which comes first. */
  view: number;
  isNumbered: boolean;
}

function subjectOf(text: string): Omit<NamedView, 'view'> {
  const [, number, suffix = ''] = LOT_NUMBER.exec(text) ?? [];
  return number ? { subject: number + suffix, isNumbered: true } : { subject: text, isNumbered: false };
}

export function readFileName(name: string): NamedView | undefined {
  const stem = stemOf(name);
  if (AUTOMATIC.test(stem)) return undefined;
  const [, subject, ...marks] = VIEW.exec(stem) ?? [];
  const mark = marks.find(Boolean);
  // In "lot 12" the figure is the lot, not a view.
  if (!subject || !mark || /^(?:lot|no|n°|#)$/.test(subject)) return { ...subjectOf(stem), view: 0 };
  return { ...subjectOf(subject), view: /\d/.test(mark) ? Number(mark) : parseInt(mark, 36) - 9 };
}

const MOMENT = /((?:19|20)\d\d)[:_.-]?(\d\d)[:_.-]?(\d\d)\D{1,5}(\d\d)[:_.h-]?(\d\d)[:_.m-]?(\d\d)/;

/** Seconds on the camera's own clock, from an EXIF time or a name such as `IMG_20240331_140509`. */
export function readMoment(text: string | undefined): number | undefined {
  const [year, month = 1, day, hour, minute, second] =
    MOMENT.exec(text ?? '')
      ?.slice(1)
      .map(Number) ?? [];
  return year === undefined ? undefined : Date.UTC(year, month - 1, day, hour, minute, second) / 1000;
}
