/**
 * Creates an in-memory storage service. Each entry of `documents` is the data of a version 1
 * document, or a string that is stored as it is.
 */
export function createFakeStorage(documents = {}) {
  const textsByKey = new Map(
    Object.entries(documents).map(([name, data]) => [
      `koa-chords/${name}`,
      typeof data === 'string' ? data : JSON.stringify({ version: 1, data }),
    ]),
  );
  return {
    textsByKey,
    getItem: jest.fn(async (key) => textsByKey.get(key) ?? null),
    setItem: jest.fn(async (key, text) => {
      textsByKey.set(key, text);
    }),
    readDocument: (name) => JSON.parse(textsByKey.get(`koa-chords/${name}`) ?? '{}').data,
  };
}
