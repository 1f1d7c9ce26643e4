const STICKER_URL_PATTERN = /^(?:https?:\/\/[^\s?#]+|carreau:\/)\/c\/([A-Z\d]{12})\/?$/i;
const LOBBY_URL_PATTERN = /^carreau:\/\/courts\/([\dA-F]{8}(?:-[\dA-F]{4}){3}-[\dA-F]{12})$/i;

export type ScannedCode = {code: string} | {courtId: string};

/** Undefined for a foreign QR code. Only the id is taken from `value`; its host is never contacted. */
export function parseScannedCode(value: string): ScannedCode | undefined {
  const code = STICKER_URL_PATTERN.exec(value)?.[1];
  const courtId = LOBBY_URL_PATTERN.exec(value)?.[1];
  if (code) {
    return {code: code.toUpperCase()};
  }
  return courtId ? {courtId} : undefined;
}
