import { z } from 'zod';
import type { Endpoints } from './endpoint';
import { ById, Id, line } from './fields';

export const Photo = z.object({ id: Id, url: z.string(), width: z.int(), height: z.int() });
export type Photo = z.infer<typeof Photo>;

/** Where a photo is uploaded to, and read from with the session token. */
export const photoPath = (id: string) => `/photos/${id}`;

export const Gif = z.object({ id: z.string(), title: z.string(), url: z.string(), width: z.int(), height: z.int() });
export type Gif = z.infer<typeof Gif>;

export const mediaRoutes = {
  uploadPhoto: {
    method: 'PUT',
    path: '/photos/:id',
    summary: 'Upload a photo, as the multipart field "photo"',
    params: ById,
    answer: Photo,
  },
  searchGifs: {
    method: 'GET',
    path: '/gifs',
    summary: 'Search the GIFs',
    query: z.object({ q: line(100).default('') }),
    answer: z.array(Gif),
  },
} as const satisfies Endpoints;
