import { getSourceIssue, SourceError, type SourceIssue } from '@/lib/model/source-issue';

export const READ_STEPS = [
  'token',
  'websocket',
  'admin',
  'registry',
  'states',
  'matter',
  'diagnostics',
  'routers',
] as const;
export type ReadStep = (typeof READ_STEPS)[number];

/** Called as each step ends, with null on success. */
export type StepListener = (step: ReadStep, issue: SourceIssue | null) => void;

/** Reports each step, and collects the issues of those that a scan can do without. */
export class StepRunner {
  readonly issues: SourceIssue[] = [];

  constructor(private readonly onStep: StepListener | undefined) {}

  async runRequired<Result>(step: ReadStep, task: Promise<Result>): Promise<Result> {
    try {
      const result = await task;
      this.onStep?.(step, null);
      return result;
    } catch (error) {
      if (error instanceof SourceError) this.onStep?.(step, error.issue);
      throw error;
    }
  }

  async runOptional<Result>(step: ReadStep, task: Promise<Result>): Promise<Result | null> {
    try {
      return await this.runRequired(step, task);
    } catch (error) {
      const issue = getSourceIssue(error);
      // Each further request with a rejected token would count towards a ban.
      if (issue.code === 'token_rejected') throw error;
      if (!this.issues.some(({ code }) => code === issue.code)) this.issues.push(issue);
      return null;
    }
  }
}
