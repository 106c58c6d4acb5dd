/** The layout that the account forms share. */
import type { ReactElement, ReactNode } from 'react';
import { ErrorNotice } from '../../../components/account/ErrorNotice';
import { UnavailableScreen } from '../../../components/account/UnavailableScreen';
import { Button } from '../../../components/Button';
import { Screen } from '../../../components/Screen';
import { TopBar } from '../../../components/TopBar';
import { Typography } from '../../../components/Typography';
import { useServices } from '../../../hooks/useServices';
import type { AccountForm } from '../useAccountForm';
import { AccountFields } from './AccountFields';

interface AccountFormScreenProps {
  form: AccountForm;
  title: string;
  intro: string;
  submitLabel: string;
  isDestructive?: boolean;
  /** Secondary actions, shown under the submit button. */
  children?: ReactNode;
}

export function AccountFormScreen({
  form,
  title,
  intro,
  submitLabel,
  isDestructive = false,
  children,
}: AccountFormScreenProps): ReactElement {
  const { backend } = useServices();
  if (!backend) {
    return <UnavailableScreen title={title} />;
  }
  // The button scrolls with the fields: a footer would cover them above a small phone's keyboard.
  return (
    <Screen header={<TopBar leading="back" title={title} />}>
      <Typography color="muted">{intro}</Typography>
      <AccountFields form={form} />
      {form.failure !== undefined && <ErrorNotice message={form.failure} />}
      <Button
        variant={isDestructive ? 'destructive' : 'primary'}
        label={submitLabel}
        isBusy={form.isSubmitting}
        onPress={form.submitForm}
      />
      {children}
    </Screen>
  );
}
