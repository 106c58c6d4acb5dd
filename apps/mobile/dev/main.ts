/** Browser entry point. A phone or tablet window gets the app; a desktop one gets a phone frame. */
const DESKTOP_QUERY = '(min-width: 900px) and (orientation: landscape)';

const container = document.body.appendChild(document.createElement('div'));
container.id = 'root';

if (matchMedia(DESKTOP_QUERY).matches) {
  import('./startPhoneFrame').then(({ startPhoneFrame }) => startPhoneFrame(container));
} else {
  import('./startApp').then(({ startApp }) => startApp(container));
}
