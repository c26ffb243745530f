import { useSession } from '../context/SessionContext';
import { useEnrollmentLinks } from '../hooks/useEnrollmentLinks';
import { useAppNavigation } from '../routing/useAppNavigation';

export function EnrollmentLinkHandler(): null {
  const navigation = useAppNavigation();
  const { status } = useSession();

  useEnrollmentLinks(link => {
    if (status === 'signed_in') {
      navigation.navigate('EnrollDevice', { code: link.code }, { pop: true });
    } else {
      navigation.navigate('SignIn', link, { pop: true });
    }
  });

  return null;
}
