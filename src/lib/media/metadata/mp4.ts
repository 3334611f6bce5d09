import {
  eraseBox,
  eraseBoxesExcept,
  getDescendantBox,
  listBoxes,
  scanTopLevelBoxes,
  type Box,
} from './boxes';
import { zeroRange } from './byte-edits';
import { MediaStructureError, type ByteRange, type ByteReader } from './byte-reader';
import { containsLocationField, type MetadataScan } from './metadata-scan';
import { listTrackChunks } from './mp4-chunks';

// Cameras invent their own boxes, so these list what playback needs and everything else is erased.
const FILE_BOX_TYPES = ['ftyp', 'moov', 'mdat', 'moof', 'mfra', 'sidx', 'ssix', 'styp'];
const MOVIE_BOX_TYPES = ['mvhd', 'trak', 'mvex', 'iods'];
const TRACK_BOX_TYPES = ['tkhd', 'edts', 'mdia', 'tref', 'tapt'];

const AUDIOVISUAL_HANDLERS = ['vide', 'soun', 'auxv', 'tmcd'];
/** The sample formats in which GoPro, Google, DJI and Sony cameras log their route. */
const TELEMETRY_FORMATS = ['gpmd', 'camm', 'djmd', 'rtmd'];

/** The samples of a track that logs positions. Null for any other track. */
async function findLocationSamples(reader: ByteReader, track: Box): Promise<ByteRange[] | null> {
  const handler = await getDescendantBox(reader, track, /mdia/, /hdlr/);
  if (AUDIOVISUAL_HANDLERS.includes(await reader.readText(handler.content.start + 8, 4))) return null;

  const sampleTable = await getDescendantBox(reader, track, /mdia/, /minf/, /stbl/);
  const description = await getDescendantBox(reader, sampleTable, /stsd/);
  const sampleFormat = await reader.readText(description.content.start + 12, 4);
  const chunks = await listTrackChunks(reader, sampleTable);
  if (TELEMETRY_FORMATS.includes(sampleFormat)) return chunks;
  // Apple names the field in the sample description, and drones write it into every subtitle.
  for (const range of [description, ...chunks.slice(0, 3)]) {
    if (await containsLocationField(reader, range)) return chunks;
  }
  return null;
}

export async function scanMp4(reader: ByteReader): Promise<MetadataScan> {
  const scan: MetadataScan = { edits: [], hasLocation: false };
  const fileBoxes = await scanTopLevelBoxes(reader, scan, FILE_BOX_TYPES);
  const movies = fileBoxes.filter(({ type }) => type === 'moov');
  const [movie] = movies;
  if (!movie || movies.length > 1)
    throw new MediaStructureError(`expected 1 moov box, found ${movies.length}`);

  const movieBoxes = await listBoxes(reader, movie.content);
  await eraseBoxesExcept(reader, scan, movieBoxes, MOVIE_BOX_TYPES);
  for (const track of movieBoxes.filter(({ type }) => type === 'trak')) {
    const locationSamples = await findLocationSamples(reader, track);
    if (!locationSamples) {
      await eraseBoxesExcept(reader, scan, await listBoxes(reader, track.content), TRACK_BOX_TYPES);
      continue;
    }
    if (fileBoxes.some(({ type }) => type === 'moof'))
      throw new MediaStructureError('cannot erase a location track from a fragmented file');
    scan.hasLocation = true;
    scan.edits.push(eraseBox(track));
    for (const range of locationSamples) scan.edits.push(zeroRange(range));
  }
  return scan;
}
