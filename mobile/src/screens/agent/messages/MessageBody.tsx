import { tokenize } from 'linkifyjs';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/text/AppText';
import { useServices } from '../../../context/ServicesContext';
import { useToast } from '../../../context/ToastContext';

const OPENABLE_URL_PATTERN = /^(https?|mailto):/i;

/** Plain text whose web and e-mail addresses can be tapped. */
export function MessageBody({ text }: { text: string }): ReactNode {
  const { urlOpener } = useServices();
  const { showToast } = useToast();

  function openUrl(url: string): void {
    urlOpener.openUrl(url).catch(() =>
      showToast({
        message: 'No app on this tablet can open that link.',
        tone: 'error',
      }),
    );
  }

  return (
    <AppText variant="row" color="secondary" selectable>
      {tokenize(text).map((token, index) => {
        const url = token.toHref('https');
        return token.isLink && OPENABLE_URL_PATTERN.test(url) ? (
          <AppText
            key={index}
            role="link"
            variant="row"
            color="info"
            style={styles.link}
            onPress={() => openUrl(url)}
          >
            {token.toString()}
          </AppText>
        ) : (
          token.toString()
        );
      })}
    </AppText>
  );
}

const styles = StyleSheet.create({
  link: { textDecorationLine: 'underline' },
});
