import FileGlyph from 'lucide-react-native/icons/file';
import FileArchive from 'lucide-react-native/icons/file-archive';
import FileImage from 'lucide-react-native/icons/file-image';
import FileMusic from 'lucide-react-native/icons/file-music';
import FilePlay from 'lucide-react-native/icons/file-play';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import type { IconGlyph } from '../primitives/Icon';

const GLYPHS_BY_MIME_TYPE: [RegExp, IconGlyph][] = [
  [/^image\//, FileImage],
  [/^video\//, FilePlay],
  [/^audio\//, FileMusic],
  [/csv|spreadsheet|excel/, FileSpreadsheet],
  [/^text\/|pdf|word|opendocument|epub/, FileText],
  [/zip|x-tar|rar|compressed/, FileArchive],
];

export function getFileGlyph(mimeType: string): IconGlyph {
  return GLYPHS_BY_MIME_TYPE.find(([pattern]) => pattern.test(mimeType))?.[1] ?? FileGlyph;
}
