/** On a wide window: the app in a phone-sized frame, beside links that run the URL commands. */
import './phoneFrame.css';
import type { ReactElement } from 'react';
import { createRoot } from 'react-dom/client';
import { listSampleSaveNames } from './sampleSaveIndex';

const FRAME_NAME = 'phone';

interface Command {
  label: string;
  query: string;
}

const COMMANDS_BY_TITLE: Record<string, Command[]> = {
  'Replace the save': [
    { label: 'New install', query: 'reset' },
    ...listSampleSaveNames().map(name => ({ label: name, query: `sample=${name}` })),
  ],
  'Move the clock': [
    { label: '+ 4 hours', query: 'advanceHours=4' },
    { label: '+ 1 day', query: 'advanceHours=24' },
    { label: '+ 7 days', query: 'advanceHours=168' },
    { label: '− 1 day', query: 'advanceHours=-24' },
  ],
};

function PhoneFrame({ appUrl }: { appUrl: string }): ReactElement {
  return (
    <main>
      <iframe name={FRAME_NAME} title="Fudemichi" src={appUrl} allow="autoplay" />
      <nav>
        {Object.entries(COMMANDS_BY_TITLE).map(([title, commands]) => (
          <details key={title}>
            <summary>{title}</summary>
            {commands.map(({ label, query }) => (
              <a key={query} href={`/?${query}`} target={FRAME_NAME}>
                {label}
              </a>
            ))}
          </details>
        ))}
      </nav>
    </main>
  );
}

export function startPhoneFrame(container: HTMLElement): void {
  createRoot(container).render(<PhoneFrame appUrl={location.href} />);
  // Reloading the window must not run the URL commands again.
  history.replaceState(null, '', '/');
}
