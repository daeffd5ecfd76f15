import { lazily } from '../../components/lazily';

/** A plain import from a second tab would move the alerts' code into the first download. */
export const LazySchoolAlerts = lazily(async () => (await import('./SchoolAlerts')).SchoolAlerts, true);
