import Share from 'react-native-share';
import type {ShareService} from '../types';

// Hermes has both, but React Native's type definitions omit them.
declare const TextEncoder: new () => {encode(text: string): Uint8Array};
declare function btoa(binaryText: string): string;

/** `btoa` takes one character per byte, so `text` is encoded as UTF-8 first. */
function encodeBase64(text: string): string {
  const bytes = new TextEncoder().encode(text);
  return btoa(Array.from(bytes, byte => String.fromCharCode(byte)).join(''));
}

export const share: ShareService = {
  async shareText(message) {
    await Share.open({message, failOnCancel: false});
  },
  async shareFile({filename, mimeType, content}) {
    await Share.open({
      // With the singular `url` and `filename`, Android appends a second file extension.
      urls: [`data:${mimeType};base64,${encodeBase64(content)}`],
      filenames: [filename],
      type: mimeType,
      // The library's Android FileProvider does not cover the external cache directory.
      useInternalStorage: true,
      failOnCancel: false,
    });
  },
};
