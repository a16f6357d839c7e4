// The XML parser is synchronous, so a large file is parsed as several small documents.
import { GpxError } from './gpx-error';

const MIN_DOCUMENT_LENGTH = 16 * 1024;
/** No recording has this much text between two points, and parsing it would block the screen. */
const MAX_DOCUMENT_LENGTH = 512 * 1024;

/** The tags that open and close the ancestors of a point, which GPX fixes. */
const ANCESTOR_TAGS = {
  trkpt: { opening: '<gpx><trk><trkseg>', closing: '</trkseg></trk></gpx>' },
  rtept: { opening: '<gpx><rte>', closing: '</rte></gpx>' },
};

function endsInComment(text: string): boolean {
  return text.lastIndexOf('<!--') > text.lastIndexOf('-->');
}

function sliceDocument(text: string, startIndex: number, endIndex: number): string {
  if (endIndex - startIndex <= MAX_DOCUMENT_LENGTH) return text.slice(startIndex, endIndex);
  throw new GpxError("Couldn't find a route in this file. Export the activity as GPX.");
}

/** Splits `text` before points into GPX documents that hold the same points in the same order. */
export function splitGpx(text: string): string[] {
  const pointTag = /<(?:\w+:)?(trkpt|rtept)\s/g;
  const documents: string[] = [];
  let opening = '';
  let startIndex = 0;
  pointTag.lastIndex = MIN_DOCUMENT_LENGTH;
  for (let match = pointTag.exec(text); match; match = pointTag.exec(text)) {
    pointTag.lastIndex = match.index + MIN_DOCUMENT_LENGTH;
    const content = sliceDocument(text, startIndex, match.index);
    if (endsInComment(content)) continue;
    const ancestorTags = ANCESTOR_TAGS[match[1] as keyof typeof ANCESTOR_TAGS];
    documents.push(opening + content + ancestorTags.closing);
    opening = ancestorTags.opening;
    startIndex = match.index;
  }
  return [...documents, opening + sliceDocument(text, startIndex, text.length)];
}
