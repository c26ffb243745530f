import { Share } from 'react-native';
import type { SharedText, ShareSheet } from '../services/ShareSheet';

async function shareText({ title, text }: SharedText): Promise<void> {
  // Android takes the subject from `title`, and iPadOS from `subject`.
  await Share.share({ title, message: text }, { subject: title });
}

export const shareSheet: ShareSheet = {
  shareText,
  // Android ignores a separate `url`.
  shareLink: ({ title, message, url }) =>
    shareText({ title, text: `${message}\n${url}` }),
};
