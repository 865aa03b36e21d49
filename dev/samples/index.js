/**
 * @typedef {object} Sample
 * @property {string} id
 * @property {string} label The name in the dev panel.
 * @property {string} shareText The text that the platform's app would share.
 * @property {string} url The link inside `shareText`.
 * @property {string | null} title The title that the card ends with; null if the lookup fails.
 * @property {string | null} authorName
 * @property {{ scene: string, hue: number }} [artwork] How the thumbnail is drawn.
 * @property {'sign-in' | 'removed' | 'unembeddable'} [restriction]
 * @property {string} [redirectUrl] The target of a short link.
 */

function defineSample({ template = '{url}', ...sample }) {
  return { ...sample, shareText: template.replace('{url}', sample.url) };
}

const PASTA_URL = 'https://www.tiktok.com/@smallkitchen/video/7301000000000000012';

/** @type {Sample[]} */
export const SAMPLES = [
  {
    id: 'youtube',
    label: 'YouTube',
    url: 'https://youtu.be/kY0t0_3dAys?si=Zx81LmQp04TtVb2c',
    title: 'Three days in Kyoto on a small budget',
    authorName: 'Slow Trains',
    artwork: { scene: 'gate', hue: 205 },
  },
  {
    id: 'tiktok',
    label: 'TikTok',
    url: `${PASTA_URL}?is_from_webapp=1&sender_device=pc`,
    template: 'Check out Small Kitchen’s video! #TikTok {url}',
    title: 'Weeknight pasta in twelve minutes',
    authorName: 'Small Kitchen',
    artwork: { scene: 'plate', hue: 8 },
  },
  {
    id: 'instagram',
    label: 'Instagram reel',
    url: 'https://www.instagram.com/reel/C4fPick1ngA/?igsh=MWx0c2FtcGxl',
    title: 'Fingerpicking: the only pattern you need',
    authorName: 'Six Strings',
    artwork: { scene: 'guitar', hue: 270 },
  },
  {
    id: 'vimeo',
    label: 'Vimeo',
    url: 'https://vimeo.com/900100200?share=copy',
    title: 'Floating shelf with hand tools',
    authorName: 'Bench Notes',
    artwork: { scene: 'shelf', hue: 165 },
  },
  {
    id: 'x',
    label: 'X post',
    url: 'https://x.com/darkskylog/status/1790000000000000345?s=46&t=k2PzQ',
    title: 'The aurora over the pines last night, in real time',
    authorName: 'Dark Sky Log',
    artwork: { scene: 'aurora', hue: 235 },
  },
  {
    id: 'facebook',
    label: 'Facebook',
    url: 'https://www.facebook.com/watch/?v=1020300400500678&mibextid=w8EBqM',
    title: 'Sailing to the outer islands',
    authorName: 'Harbour Club',
    artwork: { scene: 'sea', hue: 345 },
  },
  {
    id: 'twitch',
    label: 'Twitch',
    url: 'https://www.twitch.tv/videos/2100300400',
    template: 'Watch this video on Twitch: {url}',
    title: 'Night market tour',
    authorName: 'StreetLevel',
    artwork: { scene: 'city', hue: 280 },
  },
  {
    id: 'youtube-short',
    label: 'YouTube Short',
    url: 'https://youtube.com/shorts/m0b1l1ty_Am?feature=share',
    title: 'Morning mobility routine',
    authorName: 'Easy Miles',
    artwork: { scene: 'hills', hue: 140 },
  },
  {
    id: 'other',
    label: 'Another site',
    url: 'https://fieldnotes.example/videos/ridge-walk?utm_source=newsletter',
    template: 'Worth ten minutes ({url}).',
    title: 'Walking the high ridge before sunrise',
    authorName: 'Field Notes',
    artwork: { scene: 'mountains', hue: 255 },
  },
  {
    id: 'long-title',
    label: 'Long title',
    url: 'https://www.youtube.com/watch?v=d3s3rt_L0ng&t=250s',
    title:
      'We crossed 900 km of desert in a 40-year-old van: every breakdown, repair & lesson on the way',
    authorName: 'The Very Long Way Round Travel Collective',
    artwork: { scene: 'desert', hue: 12 },
  },
  {
    id: 'japanese',
    label: 'Japanese title',
    url: 'https://www.tiktok.com/@yorusanpo/video/7301000000000000089',
    template: 'この動画をチェック！「{url}」。',
    title: '雨上がりの東京、夜の散歩 🌃',
    authorName: '夜さんぽ',
    artwork: { scene: 'city', hue: 215 },
  },
  {
    id: 'arabic',
    label: 'Right-to-left title',
    url: 'https://www.youtube.com/watch?v=j4b4l_Sh4ms',
    template: '\u200Fشاهد هذا الفيديو \u200E{url}\u200F',
    title: 'رحلة إلى أعلى قمة في الجبال عند الشروق',
    authorName: 'دروب الجبل',
    artwork: { scene: 'mountains', hue: 350 },
  },
  {
    id: 'short-link',
    label: 'Short link to the TikTok sample',
    url: 'https://vm.tiktok.com/ZMpasta12/',
    title: 'Weeknight pasta in twelve minutes',
    authorName: 'Small Kitchen',
    redirectUrl: `${PASTA_URL}?_r=1&_t=8kQ2`,
  },
  {
    id: 'unembeddable',
    label: 'Embedding turned off',
    url: 'https://www.youtube.com/watch?v=n0Emb3d_L1v',
    title: 'Rooftop session, live at dusk',
    authorName: 'Six Strings',
    artwork: { scene: 'guitar', hue: 185 },
    restriction: 'unembeddable',
  },
  {
    id: 'sign-in',
    label: 'Sign-in page',
    url: 'https://www.instagram.com/reel/C9s1gnInPlz/',
    title: null,
    authorName: null,
    restriction: 'sign-in',
  },
  {
    id: 'removed',
    label: 'Removed video',
    url: 'https://www.youtube.com/watch?v=r3m0v3d_V1d',
    title: null,
    authorName: null,
    restriction: 'removed',
  },
].map(defineSample);
