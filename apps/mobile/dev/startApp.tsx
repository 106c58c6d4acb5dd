/** Renders the same App as the phone does. */
import '../global.css';
import './app.css';
import { createRoot } from 'react-dom/client';
import { createMMKV } from 'react-native-mmkv';
import { App } from '../App';
import type { Services } from '../src/services';
import type { KeyValueStorage } from '../src/services/storage';
import { applyUrlCommands } from './applyUrlCommands';
import { createPreviewServices } from './previewServices';

/** react-native-video's web build drops play()'s promise, and reports real failures by onError. */
function handlePlayRejection(event: PromiseRejectionEvent): void {
  if (
    event.reason instanceof DOMException &&
    ['AbortError', 'NotSupportedError'].includes(event.reason.name)
  ) {
    event.preventDefault();
  }
}

export function renderApp(
  container: HTMLElement,
  storage: KeyValueStorage,
  overrides?: Partial<Services>,
): void {
  window.addEventListener('unhandledrejection', handlePlayRejection);
  createRoot(container).render(
    <App services={{ ...createPreviewServices(storage), ...overrides }} />,
  );
}

export async function startApp(container: HTMLElement): Promise<void> {
  const storage = createMMKV({ id: 'save' });
  await applyUrlCommands(storage);
  renderApp(container, storage);
}
