const BYTE_ORDER_MARK_PATTERN = /^\uFEFF/;

/** Returns undefined, which no JSON text denotes, when `text` is malformed. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text.replace(BYTE_ORDER_MARK_PATTERN, ''));
  } catch (error) {
    if (error instanceof SyntaxError) return undefined;
    throw error;
  }
}
