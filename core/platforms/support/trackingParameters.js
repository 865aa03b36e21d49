import { filterQuery } from './urls.js';

const TRACKING_PREFIX_PATTERN =
  /^(?:utm_|mtm_|itm_|fb_action_|hsa_|_hs|__hs|_branch_|__cft__|__xts__)/;

// Only names that identify content on no site: `s`, `t`, `ref` and `source` sometimes do.
const TRACKING_NAMES = new Set(
  `si igsh igshid fbclid mibextid __tn__ gclid gclsrc dclid gbraid wbraid gad_source gad_campaignid
  srsltid _ga _gl msclkid twclid ttclid yclid ysclid li_fat_id rdt_cid epik mc_cid mc_eid mkt_tok
  ref_src ref_url pk_campaign pk_kwd pk_source pk_medium at_medium at_campaign xtor vero_id
  oly_anon_id oly_enc_id ck_subscriber_id guccounter guce_referrer guce_referrer_sig fb_source
  fb_ref __twitter_impression _openstat wt_mc wt.mc_id s_cid cmpid ml_subscriber ml_subscriber_hash
  rb_clickid irclickid wickedid vero_conv _kx`.split(/\s+/),
);

function isTrackingParameter(name) {
  const lowerCaseName = name.toLowerCase();
  return TRACKING_NAMES.has(lowerCaseName) || TRACKING_PREFIX_PATTERN.test(lowerCaseName);
}

/** Returns the URL's query string without well-known trackers and those in `siteParameters`. */
export function getUntrackedQuery(url, siteParameters = []) {
  return filterQuery(url, (name) => !isTrackingParameter(name) && !siteParameters.includes(name));
}
