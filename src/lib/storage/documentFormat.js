import isEqual from 'lodash/isEqual.js';
import { Allow, parse as parsePartialJson } from 'partial-json';
import * as v from 'valibot';

const FORMAT_VERSION = 1;

const envelopeSchema = v.fallback(
  v.object({ version: v.fallback(v.number(), 0), data: v.optional(v.unknown()) }),
  { version: 0 },
);

/** Parses what is complete in truncated JSON. Text that is not JSON gives undefined. */
function parseTruncatedJson(text) {
  try {
    return parsePartialJson(text, Allow.COLLECTION);
  } catch {
    return undefined;
  }
}

function parseEnvelope(text) {
  try {
    return { ...v.parse(envelopeSchema, JSON.parse(text)), isTruncated: false };
  } catch {
    return { ...v.parse(envelopeSchema, parseTruncatedJson(text)), isTruncated: true };
  }
}

export function encodeDocument(data) {
  return JSON.stringify({ version: FORMAT_VERSION, data });
}

/**
 * Reads whatever in the stored `text` is valid under `schema`; null `text` gives the defaults.
 * `isLossless` is false when writing `data` back would discard something that `text` holds.
 */
export function decodeDocument(text, schema) {
  if (text === null)
    return { data: v.parse(schema, undefined), version: FORMAT_VERSION, isLossless: true };
  const { version, data: storedData, isTruncated } = parseEnvelope(text);
  const data = v.parse(schema, storedData);
  const isLossless = !isTruncated && version === FORMAT_VERSION && isEqual(data, storedData);
  return { data, version, isLossless };
}
