import { i18n } from '../../i18n';

export function getPartnerName({ partner }) {
  return partner.nickname ?? i18n.t('member.deleted');
}

/** The profile is absent when the match is closed or the partner is suspended. */
export function getPartnerThumbnailUrl({ partner }) {
  return partner.profile?.photos[0].thumbnailUrl;
}
