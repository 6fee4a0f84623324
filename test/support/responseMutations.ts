import fc from 'fast-check';

const realFetch = globalThis.fetch;

/** Each is a pattern and its replacement. Together they cover HTML, XML, JSON and CSV. */
const EDITS = [
  [/<t[dh]\b[^]*?<\/t[dh]>/g, ''],
  [/<tr\b[^]*?<\/tr>/g, ''],
  [/<\/\w+>/g, ''],
  [/>[^<]+</g, '><'],
  [/="[^"]*"/g, '="%["'],
  [/\d+/g, '99999999'],
  [/\d+/g, '0'],
  [/\d+/g, 'x'],
  [/"\w+":/g, '"other":'],
  [/:"[^"]*"/g, ':null'],
  [/,/g, ''],
];

/** Applies an edit to every `interval`-th match, counted from `offset`. */
export const mutationArbitrary = fc.record({
  edit: fc.constantFrom(...EDITS),
  interval: fc.integer({ min: 1, max: 7 }),
  offset: fc.nat(6),
});

function mutateText(text, { edit: [pattern, replacement], interval, offset }) {
  let matchIndex = offset;
  return text.replace(pattern, match => (matchIndex++ % interval === 0 ? replacement : match));
}

export function createMutatingFetch(mutation) {
  return async (url, init) => {
    const response = await realFetch(url, init);
    // Latin-1 maps each byte to one character, so Big5, gzip and PDF bytes pass through unchanged.
    const text = Buffer.from(await response.arrayBuffer()).toString('latin1');
    const body = Buffer.from(mutateText(text, mutation), 'latin1');
    return Object.defineProperty(new Response(body, response), 'url', { value: response.url });
  };
}
