import { LIMITS, MIB } from '@protocol/limits';
import { formatByteSize } from '../text/quantity-labels';
import type { PickedFile } from './picked-file';

function describeOversizedFile({ name, source }: PickedFile): string {
  const limitLabel = formatByteSize(LIMITS.attachmentBytes);
  const roundedLabel = formatByteSize(source.size);
  // A size just over the limit is rounded up, so that the two labels differ.
  const sizeLabel =
    roundedLabel === limitLabel ? `${Math.ceil((source.size / MIB) * 10) / 10} MB` : roundedLabel;
  return `“${name}” is ${sizeLabel}. The limit is ${limitLabel}.`;
}

/** Releases the files that are too large or too many. `refusals` are sentences for the user. */
export function enforceFileLimits(
  files: PickedFile[],
  maxCount: number,
): { acceptedFiles: PickedFile[]; refusals: string[] } {
  const oversizedFiles = files.filter(({ source }) => source.size > LIMITS.attachmentBytes);
  const acceptedFiles = files.filter((file) => !oversizedFiles.includes(file)).slice(0, maxCount);
  const refusals = oversizedFiles.map(describeOversizedFile);

  const excessCount = files.length - oversizedFiles.length - acceptedFiles.length;
  if (excessCount > 0) {
    const excessLabel = excessCount === 1 ? 'the last one was' : `the last ${excessCount} were`;
    refusals.push(`There is room for ${maxCount}, so ${excessLabel} left out.`);
  }
  for (const file of files) if (!acceptedFiles.includes(file)) file.release();
  return { acceptedFiles, refusals };
}
