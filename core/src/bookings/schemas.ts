import { addYears } from 'date-fns/addYears';
import { parseISO } from 'date-fns/parseISO';
import { number, object, string, type InferType } from 'yup';
import { hasStarted } from './rules';

export const DURATION_MIN = { min: 1, max: 480 };
export const CAPACITY = { min: 1, max: 500 };
export const YEARS_AHEAD = 2;

const TIME_WITH_OFFSET = /^\d{4}-\d\d-\d\dT\d\d:\d\d(:\d\d(\.\d{1,9})?)?(Z|[+-][01]\d:\d\d)$/;

/** When a session or slot may start. An invalid date may not. */
export function mayStartAt(instant: number, now: number): boolean {
  return !hasStarted(instant, now) && instant <= addYears(now, YEARS_AHEAD).getTime();
}

/** Needs the server's time, as `now` in its context. */
export const slotSchema = object({
  /** Chosen by the client, so that sending a new record twice makes one. */
  id: string().uuid(),
  startsAt: string()
    .required()
    .matches(TIME_WITH_OFFSET, '${path} must be an ISO 8601 time with its offset')
    .test('ahead', `\${path} must be a real time within the next ${YEARS_AHEAD} years`, (text = '', { options }) =>
      mayStartAt(parseISO(text).getTime(), options.context?.now),
    ),
  durationMin: number().required().integer().min(DURATION_MIN.min).max(DURATION_MIN.max),
});

export const sessionSchema = slotSchema.shape({
  capacity: number().required().integer().min(CAPACITY.min).max(CAPACITY.max),
});

export type SlotRequest = InferType<typeof slotSchema>;
export type SessionRequest = InferType<typeof sessionSchema>;
