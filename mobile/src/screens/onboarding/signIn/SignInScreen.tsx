import type { ReactNode } from 'react';
import { Wordmark } from '../../../components/brand/Wordmark';
import { Screen } from '../../../components/screen/Screen';
import { ScrollContent } from '../../../components/screen/ScrollContent';
import { AppText } from '../../../components/text/AppText';
import { useSession, useSessionActions } from '../../../context/SessionContext';
import { useWindowLayout } from '../../../hooks/useWindowLayout';
import type { OnboardingScreenProps } from '../../../routing/routes';
import { BrandedLayout } from '../BrandedLayout';
import { Introduction } from '../Introduction';
import { ResetAppButton } from '../ResetAppButton';
import { describeSignIn } from './describeSignIn';
import { ServerCard } from './ServerCard';
import { SignInForm } from './SignInForm';

export function SignInScreen({
  navigation,
  route,
}: OnboardingScreenProps<'SignIn'>): ReactNode {
  const session = useSession();
  const { signOut } = useSessionActions();
  const { isWide, hasSidebar } = useWindowLayout();
  const isReturning = session.status === 'sign_in_required';
  const serverUrl =
    route.params?.serverUrl ?? (isReturning ? session.serverUrl : null);
  if (serverUrl === null) {
    throw new Error(
      `SignIn needs params.serverUrl when the session status is ${session.status}`,
    );
  }
  const isEnrolled = isReturning && session.isEnrolled;
  const openWelcome = isReturning ? signOut : navigation.goBack;
  const keptCode = isReturning ? session.enrollmentCode : undefined;
  const { recoveryHint, ...introduction } = describeSignIn(
    session,
    route.params?.code ?? keptCode,
  );

  return (
    <BrandedLayout>
      <Screen title="Sign in" width="form">
        <ScrollContent isCentered={isWide}>
          {isWide && !hasSidebar && <Wordmark isStacked />}
          <Introduction {...introduction} />
          <ServerCard
            serverUrl={serverUrl}
            onChange={isEnrolled ? undefined : openWelcome}
          />
          {/* The key clears a typed password when a link names another server. */}
          <SignInForm
            key={serverUrl}
            serverUrl={serverUrl}
            initialCode={keptCode}
            codeParams={route.params}
            onScan={() =>
              navigation.navigate('Scanner', { fallbackScreen: route.name })
            }
          />
          <AppText variant="caption" color="muted" align="center">
            Can't sign in? {recoveryHint}
          </AppText>
          {isEnrolled && <ResetAppButton />}
        </ScrollContent>
      </Screen>
    </BrandedLayout>
  );
}
