/** The `deviceSettings` of a phone on which the app has not yet asked for permission. */
export const NEW_INSTALL_SETTINGS = { isNotificationPermissionRequested: false };

export function getBanner(page, t, event, nickname) {
  const message = t(`notifications:banners.${event}.message`, { nickname });
  return page.getByRole('button', { name: t('notifications:banner.label', { message }) });
}
