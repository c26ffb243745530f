import type { GeneratedPassword, ImportResult } from '@tabard/contract';
import type { ReactNode } from 'react';
import { Button } from '../../../components/buttons/Button';
import { ButtonRow } from '../../../components/buttons/ButtonRow';
import { LeaveGuard } from '../../../components/overlays/LeaveGuard';
import { ListRow } from '../../../components/rows/ListRow';
import { ItemList } from '../../../components/screen/ItemList';
import { Screen } from '../../../components/screen/Screen';
import { EmptyState } from '../../../components/states/EmptyState';
import { Banner } from '../../../components/status/Banner';
import { AppText } from '../../../components/text/AppText';
import { useServices } from '../../../context/ServicesContext';
import { useSubmission } from '../../../hooks/useSubmission';
import { useAppNavigation } from '../../../routing/useAppNavigation';
import { formatImportResult } from './importOutcomes';

// Shown after sharing too, because a dismissed share sheet resolves like a completed one.
const PASSWORDS_WARNING = {
  title: 'Have you saved the passwords?',
  message:
    'They cannot be shown again. Without them, you have to reset each one in Members.',
  confirmLabel: 'Leave',
  cancelLabel: 'Stay',
};

/** Tab-separated, so that it pastes into a spreadsheet as columns. */
function formatPasswords(passwords: GeneratedPassword[]): string {
  return passwords
    .map(({ email, password }) => `${email}\t${password}`)
    .join('\n');
}

function renderPasswordRow({
  display_name,
  email,
  password,
}: GeneratedPassword): ReactNode {
  return (
    <ListRow title={display_name} subtitle={email}>
      <AppText variant="button" selectable>
        {password}
      </AppText>
    </ListRow>
  );
}

export function ResultStep({
  result: { counts, passwords },
}: {
  result: ImportResult;
}): ReactNode {
  const navigation = useAppNavigation();
  const { shareSheet } = useServices();
  const sharing = useSubmission(() =>
    shareSheet.shareText({
      title: 'Tabard passwords',
      text: formatPasswords(passwords),
    }),
  );
  const hasPasswords = passwords.length > 0;
  const summary = (
    <EmptyState
      icon="checkmark-circle-outline"
      tone="success"
      title="Import finished"
      description={formatImportResult(counts)}
    />
  );
  return (
    <Screen
      title="Import"
      width="text"
      footer={
        <ButtonRow>
          <Button
            label="Done"
            variant={hasPasswords ? 'secondary' : 'primary'}
            onPress={navigation.goBack}
          />
          {hasPasswords && (
            <Button
              label="Share passwords"
              icon="share-outline"
              onPress={sharing.submitInput}
            />
          )}
        </ButtonRow>
      }
    >
      <ItemList
        items={passwords}
        getKey={({ email }) => email}
        renderItem={renderPasswordRow}
        header={
          hasPasswords && (
            <>
              {summary}
              <Banner
                tone="warning"
                title="These passwords are shown only once"
                message="Tabard sends no e-mail, so pass each one on yourself. Members can change theirs in Account."
              />
            </>
          )
        }
        emptyState={summary}
      />
      <LeaveGuard warning={hasPasswords ? PASSWORDS_WARNING : null} />
    </Screen>
  );
}
