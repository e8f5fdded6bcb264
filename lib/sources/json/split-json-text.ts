const SLICE_BYTE_LENGTH = 32 * 1024;

/**
 * The comma before a member whose key is not an integer. The chunked parser resumes in an object's
 * last key, and JavaScript reorders integer keys, so no chunk may end inside a tag-keyed struct.
 */
const CHUNK_BOUNDARY = /,\s*"(?!\d+")[\w/]+"\s*:/;

/** Decodes UTF-8 JSON into chunks that end between members. Throws a TypeError on invalid UTF-8. */
export function* splitJsonText(bytes: Uint8Array): Generator<string> {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  let pendingText = '';
  for (let offset = 0; offset < bytes.length; offset += SLICE_BYTE_LENGTH) {
    const text = decoder.decode(bytes.subarray(offset, offset + SLICE_BYTE_LENGTH), {
      stream: true,
    });
    const boundaryIndex = text.search(CHUNK_BOUNDARY);
    if (boundaryIndex === -1) {
      pendingText += text;
    } else {
      yield pendingText + text.slice(0, boundaryIndex);
      pendingText = text.slice(boundaryIndex);
    }
  }
  yield pendingText;
}
