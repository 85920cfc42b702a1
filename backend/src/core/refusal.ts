import { type Problem, type ProblemCode, PROBLEMS } from '@chatpace/contract';

/** A "no" that the caller is meant to see. Any other error is a fault of ours. */
export class Refusal extends Error {
  readonly status: number;
  readonly problem: Problem;

  constructor(code: ProblemCode, fields?: Problem['fields']) {
    const [status, message] = PROBLEMS[code];
    super(message);
    this.status = status;
    this.problem = { code, message, ...(fields && { fields }) };
  }
}

export const notFound = () => new Refusal('not_found');
