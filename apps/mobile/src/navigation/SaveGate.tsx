/** Opens the save, and shows its children only when that worked. */
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AccountProvider } from '../components/account/AccountProvider';
import { useIsForeground } from '../hooks/useIsForeground';
import { SaveContext } from '../hooks/useSave';
import { useServices } from '../hooks/useServices';
import { useTranslation } from '../i18n/useTranslation';
import { DamagedSaveScreen } from '../screens/recovery/DamagedSaveScreen';
import { UpdateNeededScreen } from '../screens/recovery/UpdateNeededScreen';
import { SessionStore } from '../store/account/SessionStore';
import { openSave, type OpenSaveResult } from '../store/save/openSave';
import type { SaveProblem } from '../store/save/SaveStore';
import { postToast } from '../store/toast';

export function SaveGate({ children }: { children: ReactNode }): ReactElement {
  const services = useServices();
  const { storage, clock, crashReporter } = services;
  const [sessions] = useState(() => new SessionStore(services));
  const { i18n } = useTranslation();
  const isForeground = useIsForeground();

  function reportProblem(problem: SaveProblem, error: unknown): void {
    crashReporter.reportError(error, 'save');
    // A lazy record is read during a render, when React allows no state change.
    setTimeout(() => postToast(i18n.t(problem, { ns: 'recovery' }), 'error'));
  }

  const openStoredSave = (): OpenSaveResult =>
    openSave({ storage, clock, onProblem: reportProblem });
  const [result, setResult] = useState(openStoredSave);

  useEffect(() => {
    if (result.status === 'damaged') {
      crashReporter.reportError(result.error, 'save');
    }
  }, [result, crashReporter]);

  useEffect(() => {
    if (result.status === 'ready') {
      result.save.retryPendingWrites();
    }
  }, [result, isForeground]);

  switch (result.status) {
    case 'ready':
      return (
        <SaveContext value={result.save}>
          <AccountProvider sessions={sessions}>{children}</AccountProvider>
        </SaveContext>
      );
    case 'damaged':
      return (
        <DamagedSaveScreen sessions={sessions} onReplaced={() => setResult(openStoredSave())} />
      );
    case 'newer-format':
      return <UpdateNeededScreen />;
  }
}
