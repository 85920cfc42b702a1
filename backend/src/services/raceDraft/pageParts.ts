import { load } from 'cheerio/slim';
import { tidied } from './words';

// Reading a page blocks the event loop, so only its start is read.
const MOST_MARKUP = 300_000;
const MOST_TAGS = 3000;
const MOST_TEXT = 8000;
const MOST_IN_FIELD = 600;

const UNSEEN =
  /<!--.*?(?:-->|$)|<(script|style|svg|nav|noscript|template|select)(\s[^<>]*)?(?<!\/)>(.*?)(?:<\/\1\s?>|$)/gis;
const BLOCK = /<\/?(?:p|div|br|li|h\d|t[dhr]|d[dt]|section|header|footer|address|button)\b/gi;
const NEIGHBOURS = /<\/(?:span|a|strong|b)>(?=<\w)/gi;

const oneLine = (text = '') => tidied(text.trim().slice(0, MOST_IN_FIELD)).replaceAll('\n', ' ');

/** The words in a short piece of HTML. Twice over, because event data often holds escaped markup. */
export const wordsOf = (html = '') => oneLine(load(load(html.slice(0, 2 * MOST_IN_FIELD)).text()).text());

/** Splits a page into what it says about itself and what a visitor sees. Nothing in it is run or loaded. */
export function pageParts(html: string) {
  const linkedData: string[] = [];
  const seen = html.replace(UNSEEN, (_all, _tag, attributes: string | undefined, content: string) => {
    if (attributes?.includes('ld+json') && content.length < MOST_MARKUP) linkedData.push(content);
    return '';
  });
  const start = seen.slice(0, MOST_MARKUP).split('<', MOST_TAGS).join('<');
  const $ = load(start.replace(/\s+/g, ' ').replace(BLOCK, '\n$&').replace(NEIGHBOURS, '$& '));
  const meta = (name: string) => oneLine($(`meta[name="${name}" i], meta[property="${name}"]`).attr('content'));
  const title = oneLine($('title').first().remove().text());
  return {
    linkedData: linkedData.slice(0, 10),
    titles: [title, meta('og:title')],
    heading: oneLine($('h1').first().text()),
    description: meta('description') || meta('og:description'),
    text: tidied($.text()).slice(0, MOST_TEXT),
  };
}
