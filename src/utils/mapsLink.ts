import type { Place } from '@chatpace/contract';
import { placeAt, readCoordinateText } from './coordinateText';

const LONGEST_TEXT = 4000;
const LINK =
  /\b(?:[a-z][\w-]{1,30}:\/\/|geo:|google\.navigation:|(?:[\w-]{1,63}\.){1,4}[a-z]{2,6}[/?#])(?:(?:,|[\d"'°][NS]) (?=-?\d)|\S)*/gi;
const LONGITUDE_FIRST =
  /^(?:https?:\/\/)?(?:[\w-]+\.)*(?:(?:yandex\w*|[2d]gis|urbi[\w-]*|mapy|mapbox|naver|uri\.amap)[.:]|strava\.com\/heatmap)/i;
/** Baidu's coordinates are on a grid of its own, about a kilometre off. */
const SHIFTED = /^[^?]*\bbaidu(?:\.com|map:)/i;

// Parameters that hold both numbers, best first.
const ROUTES = ['daddr', 'destination', 'to', 'finish', 'end', 'ep', 'route', 'rtp'];
const PINS = ['whatshere[point]', 'poi[point]', 'pin', 'pt', 'marker', 'markers', 'position', 'sp', 'p', 'id'];
const QUERIES = ['q', 'query', 'where1', 'address', 'location', 'latlng', 'cbll'];
const VIEWS = ['ll', 'coordinate', 'viewpoint', 'center', 'cp', 'map', 'm', 'c', 'near'];
/** What stands before "lat" and "lon" where each has a parameter of its own, best first. */
const PREFIXES = ['m', 'to', 'd', 'e', ''];

const NUMBER = /(-?\d+(?:\.\d+)?)/.source;
/** A pattern in which each N captures a number. */
const shape = (pattern: RegExp) => new RegExp(pattern.source.replace(/N/g, NUMBER));
/** Whole degrees count only where nothing else stands, because "12, 34, Mill Road" is an address. */
const LONE_PAIR = shape(/(?:^|@|loc:) *N[,~]N(?:,[\d.]+z?)?(?:$|[;/|]| *\()/);
const DECIMAL_PAIR = /(?:^|[^\d.-]|[a-z]\.)(-?\d+\.\d+)[,~ ] *(-?\d+\.\d+)(?![\d.°]| ?[EW]\b)/;
const BING_POINT = /^(?:point|pos)\.([\d.-]+)_/;
const GOOGLE_PIN = shape(/^.*!3dN!4dN/);
const GOOGLE_LAST_STOP = shape(/!2m2!1dN!2dN(?!.*!1m\d)/);
const GOOGLE_LAST_STOP_PIN = shape(/!3dN!4dN(?!.*!1m\d)/);
const GOOGLE_EMBEDDED_PIN = shape(/\/embed.*m2!1dN!2dN/);
const GOOGLE_EMBEDDED_VIEW = shape(/!2dN!3dN/);
const AT_VIEW = shape(/\/@N, ?N/);
const FRAGMENT_VIEW = shape(/(?:#|map=)[\d.]+\/N\/N/);

const turned = (pair: number[]) => [...pair].reverse();
const numbersAt = (pattern: RegExp, text: string) => pattern.exec(text)?.slice(1).map(Number) ?? [];
const toPlace = ([lat = NaN, lng = NaN]: number[]) => placeAt(lat, lng);

function unescaped(link: string) {
  return link.replace(/(?:%[\da-f]{2})+/gi, (bytes) => {
    try {
      return decodeURIComponent(bytes);
    } catch {
      return ' ';
    }
  });
}

/** The two numbers in a parameter or a path segment, in the order in which they stand. */
function pairIn(part = '') {
  const value = part.replace(BING_POINT, '$1,');
  const plain = [DECIMAL_PAIR, LONE_PAIR].find((pattern) => pattern.test(value));
  if (plain) return numbersAt(plain, value);
  const written = readCoordinateText(value);
  return written ? [written.lat, written.lng] : [];
}

function placeInLink(escaped: string) {
  // Twice, for a link that a consent or redirect page carries inside its own.
  const link = unescaped(unescaped(escaped)).replace(/&amp;/g, '&').replace(/\+/g, ' ').trim();
  if (SHIFTED.test(link)) return null;
  const params = new Map<string, string>();
  for (const [, name = '', value = ''] of link.matchAll(/[?&#:]([\w[\]]+)=(?=([^&#]*))/g)) {
    params.set(name.toLowerCase(), value);
  }
  const ordered = (pair: number[]) => (LONGITUDE_FIRST.test(link) ? turned(pair) : pair);
  const pairAt = (name: string) => ordered(pairIn(params.get(name)));
  const lastStopAt = (name: string) => pairIn(params.get(name)?.replace(/^.*(?:[~;|]|to:)/, ''));
  const figure = (...names: string[]) =>
    parseFloat(
      names
        .map((name) => params.get(name))
        .find(Boolean)
        ?.replace(',', '.') ?? '',
    );

  const path = link.replace(/^geo:/i, '').replace(/(?:[?#]|\/@|\/data=|\/am=).*/, '');
  const segments = path.split('/').filter((segment) => !/^(?:|-|''|car|walk|bicycle|transit)$/.test(segment));
  const routeAt = segments.findIndex((segment) => /^dir(?:ections)?$/.test(segment));
  const stops = routeAt < 0 ? [] : segments.slice(routeAt + 1).flatMap((segment) => segment.split('|'));

  const destinations = [
    ...ROUTES.map((name) => ordered(lastStopAt(name))),
    lastStopAt('rtext'), // Yandex puts latitude first here alone.
    ordered(pairIn(stops[stops.length - 1])),
    ...(routeAt < 0
      ? []
      : [turned(numbersAt(GOOGLE_LAST_STOP, link)), numbersAt(GOOGLE_LAST_STOP_PIN, link), lastStopAt('q')]),
  ];
  const pins = [
    numbersAt(GOOGLE_PIN, link),
    numbersAt(GOOGLE_EMBEDDED_PIN, link),
    ...[...PINS, ...QUERIES].map(pairAt),
    ...segments.map((segment) => ordered(pairIn(segment))).reverse(),
    ...PREFIXES.map((to) => [figure(`${to}lat`, `${to}latitude`), figure(`${to}lon`, `${to}lng`, `${to}longitude`)]),
  ];
  const views = [
    numbersAt(AT_VIEW, link),
    ...VIEWS.map(pairAt),
    ordered(numbersAt(FRAGMENT_VIEW, link)),
    turned(numbersAt(GOOGLE_EMBEDDED_VIEW, link)),
    params.get('x')?.includes('.') ? [figure('y'), figure('x')] : [],
    // Beside a query, Google's `sll` is wherever the map stood before the search.
    /google\./i.test(path) && params.has('q') ? [] : pairAt('sll'),
  ];
  // The other places in a route from A to B are its start and its middle.
  const fromElsewhere = stops.length > 1 || (params.get('saddr') && params.has('daddr'));
  return (fromElsewhere ? destinations : [...destinations, ...pins, ...views]).map(toPlace).find(Boolean);
}

/**
 * The place in a pasted maps link, or in the text around it. A destination beats a pin, and a pin beats the
 * middle of the map. Short links and place names hold no coordinates, and give null.
 */
export function readMapsLink(pasted: string): Place | null {
  const text = pasted.slice(0, LONGEST_TEXT).replace(/[\u200B-\u200F\u202A-\u202E\u2066-\u2069]/g, '');
  return text.match(LINK)?.map(placeInLink).find(Boolean) ?? readCoordinateText(text.replace(LINK, ' ').trim());
}
