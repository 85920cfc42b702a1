import type { Gif } from '@chatpace/contract';
import samples from './gifSamples.json' with { type: 'json' };

const wordsOf = (text: string): string[] =>
  text
    .toLowerCase()
    .replace(/['’]/g, '')
    .match(/[\p{L}\p{N}]+/gu) ?? [];

const catalogue = samples.map(({ keywords, ...sample }) => ({
  gif: { ...sample, url: `/gifs/${sample.id}.gif` } satisfies Gif,
  words: wordsOf([sample.title, ...keywords].join(' ')),
}));

export const findGif = (id: string) => catalogue.find(({ gif }) => gif.id === id)?.gif;

/** Those that match the most words come first. No words gives them all. */
export function searchGifs(query: string) {
  const wanted = wordsOf(query);
  return catalogue
    .map(({ gif, words }) => ({
      gif,
      hits: wanted.filter((start) => words.some((word) => word.startsWith(start))).length,
    }))
    .filter(({ hits }) => hits > 0 || wanted.length === 0)
    .sort((a, b) => b.hits - a.hits)
    .map(({ gif }) => gif);
}
