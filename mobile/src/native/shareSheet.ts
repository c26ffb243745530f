import { Share } from 'react-native';
import type { ShareSheet } from '../services/ShareSheet';

export const shareSheet: ShareSheet = {
  async shareLink({ title, message, url }) {
    // Android ignores a separate `url`. It takes the subject from `title`, and iPadOS from `subject`.
    await Share.share(
      { title, message: `${message}\n${url}` },
      { subject: title },
    );
  },
};
