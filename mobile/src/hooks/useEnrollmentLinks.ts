import type { EnrollmentLink } from '@tabard/contract';
import { useEffect, useEffectEvent } from 'react';
import { useServices } from '../context/ServicesContext';
import { useSession } from '../context/SessionContext';
import { useToast } from '../context/ToastContext';
import { resolveEnrollmentLink } from '../session/resolveEnrollmentLink';

/** Mount it once, after the session has loaded: each subscription receives the launch URL again. */
export function useEnrollmentLinks(
  onLink: (link: EnrollmentLink) => void,
): void {
  const { linkListener, buildConfig } = useServices();
  const session = useSession();
  const { showToast } = useToast();

  const handleUrl = useEffectEvent((url: string) => {
    const resolution = resolveEnrollmentLink(
      url,
      session,
      buildConfig.isHttpAllowed,
    );
    if ('link' in resolution) {
      onLink(resolution.link);
    } else {
      showToast({ message: resolution.refusal, tone: 'info' });
    }
  });

  useEffect(
    () => linkListener.subscribe(url => handleUrl(url)),
    [linkListener],
  );
}
