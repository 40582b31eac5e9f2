import { createBrand } from './components/brand.js';
import { createButton } from './components/button.js';
import { createIcon } from './components/icon.js';
import { createElement } from './dom.js';
import { t } from './i18n.js';
import { createCountBadge, refreshQueueCounts } from './queueCounts.js';
import { buildRouteUrl, getCurrentRoute } from './routes.js';
import { createAuditLogView } from './views/auditLog.js';
import { createMembersView } from './views/members.js';
import { createReportsView } from './views/reports.js';
import { createVerificationView } from './views/verification.js';

const VIEWS = [
  {
    name: 'verification',
    icon: 'idCard',
    countName: 'verificationCount',
    createView: createVerificationView,
  },
  { name: 'reports', icon: 'report', countName: 'reportCount', createView: createReportsView },
  { name: 'members', icon: 'accountSearch', createView: createMembersView },
  { name: 'audit', icon: 'history', createView: createAuditLogView },
];

export function getCurrentView() {
  return VIEWS.find(({ name }) => name === getCurrentRoute().viewName) ?? VIEWS[0];
}

function createNavigationLink(view) {
  return createElement(
    'a',
    { href: buildRouteUrl(view.name), 'aria-current': view === getCurrentView() && 'page' },
    createIcon(view.icon),
    createElement('span', {}, t(`navigation.${view.name}`)),
    view.countName && createCountBadge(view.countName),
  );
}

export function createShell({ languageButton, onSignOut }) {
  refreshQueueCounts();
  const signOutButton = createButton({
    label: t('signOut'),
    icon: 'signOut',
    variant: 'text',
    onClick: onSignOut,
  });
  const sidebar = createElement(
    'header',
    { class: 'sidebar' },
    createBrand(),
    createElement('nav', {}, VIEWS.map(createNavigationLink)),
    createElement('div', { class: 'sidebar-actions' }, languageButton, signOutButton),
  );
  const view = getCurrentView().createView(getCurrentRoute().parameters);
  return createElement('div', { class: 'shell' }, sidebar, view);
}
