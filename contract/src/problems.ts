import { z } from 'zod';

/** Every refusal that the server gives: its HTTP status and its English text. */
export const PROBLEMS = {
  invalid: [400, 'Some of that isn’t valid. Check it and try again.'],
  wrong_code: [400, 'That code isn’t right. Check it and try again.'],
  code_expired: [400, 'That code no longer works. Ask for a new one.'],
  starts_in_past: [400, 'That time has already passed.'],
  not_an_image: [400, 'That file isn’t a photo that we can read.'],
  name_mismatch: [400, 'That isn’t the crew’s name.'],
  signed_out: [401, 'Sign in again to continue.'],
  not_allowed: [403, 'Not allowed'],
  removed_from_crew: [403, 'You were removed from this crew. Ask its owner to let you back in.'],
  read_only: [403, 'You can’t message this person.'],
  not_found: [404, 'That’s no longer here.'],
  dead_invite: [404, 'This link doesn’t work any more. Ask for a new one.'],
  already_done: [409, 'That’s already saved.'],
  id_taken: [409, 'That couldn’t be saved. Try again.'],
  slug_taken: [409, 'Another crew has that address.'],
  run_past: [409, 'This run is over.'],
  run_cancelled: [409, 'This run was cancelled.'],
  details_full: [409, 'The run’s details are full.'],
  message_deleted: [409, 'That message was deleted.'],
  too_many_reactions: [409, 'That’s as many reactions as one message takes.'],
  transfer_first: [409, 'Make someone else the crew’s owner first.'],
  too_large: [413, 'That’s too large to send.'],
  unreadable_race: [422, "Couldn't read that race; fill it in yourself"],
  slow_down: [429, 'Too many tries. Wait a little, then try again.'],
  server_fault: [500, 'Something went wrong on our side. Try again.'],
  mail_failed: [503, 'We couldn’t send the email. Try again in a moment.'],
} as const satisfies Record<string, readonly [status: number, text: string]>;

export type ProblemCode = keyof typeof PROBLEMS;

export const Problem = z.object({
  code: z.enum(Object.keys(PROBLEMS) as ProblemCode[]),
  message: z.string(),
  /** What is wrong with each field, by its path. */
  fields: z.record(z.string(), z.string()).optional(),
});
export type Problem = z.infer<typeof Problem>;

export const ProblemAnswer = z.object({ error: Problem });
