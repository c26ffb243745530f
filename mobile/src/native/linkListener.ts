import { Linking } from 'react-native';
import type { LinkListener } from '../services/LinkListener';
import { logError } from '../utils/logError';

export const linkListener: LinkListener = {
  subscribe(listener) {
    let isSubscribed = true;
    const subscription = Linking.addEventListener('url', ({ url }) =>
      listener(url),
    );
    Linking.getInitialURL()
      .then(url => {
        if (url && isSubscribed) {
          listener(url);
        }
      })
      .catch(logError);

    return () => {
      isSubscribed = false;
      subscription.remove();
    };
  },
};
