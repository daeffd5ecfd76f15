import type { User } from './user';

export interface School {
  id: string;
  name: string;
  timeZone: string;
  inviteCode: string;
}

export const SIMULATIONS_IN_SUMMARY = 5;

export interface SimulationSummary {
  id: string;
  finishedAt: string;
  errors: number;
  passed: boolean;
}

/** A student as their teacher sees them. */
export interface StudentSummary extends User {
  /** Newest first. */
  lastSimulations: SimulationSummary[];
}

/** Lets its holder set a new password, once. */
export interface ResetCode {
  code: string;
  expiresAt: string;
}
