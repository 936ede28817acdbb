import { Share } from 'react-native';
import type { TextSharer } from './sharing';

export function createTextSharer(): TextSharer {
  return {
    async shareText(text) {
      await Share.share({ message: text });
    },
  };
}
