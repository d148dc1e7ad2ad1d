const searchUrlPrefixes = {
  naver: 'https://map.naver.com/p/search/',
  kakao: 'https://map.kakao.com/link/search/',
  tmap: 'tmap://search?name=',
  google: 'https://www.google.com/maps/search/?api=1&query=',
};

/** A floor or a room and whatever follows it, which a map search would treat as part of the name. */
const INDOOR_SUFFIX = /[\s,]+((지하\s?|B)?\d+\s?(층|호실)|\d+(st|nd|rd|th) floor).*$/i;

type MapApp = keyof typeof searchUrlPrefixes;

export const mapApps = Object.keys(searchUrlPrefixes) as MapApp[];

export function buildMapSearchUrl(mapApp: MapApp, place: string): string {
  return searchUrlPrefixes[mapApp] + encodeURIComponent(place.replace(INDOOR_SUFFIX, ''));
}
