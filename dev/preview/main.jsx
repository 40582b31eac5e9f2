import { createRoot } from 'react-dom/client';

// The desktop page loads this same URL in a phone-sized frame, which then renders the app.
const desktopQuery = matchMedia('(min-width: 760px) and (min-height: 500px)');
desktopQuery.addEventListener('change', () => location.reload());

const root = createRoot(document.getElementById('root'));

if (desktopQuery.matches) {
  import('./desktop/DesktopPage').then(({ DesktopPage }) => root.render(<DesktopPage />));
} else {
  import('./renderApp').then(({ renderApp }) => renderApp(root));
}
