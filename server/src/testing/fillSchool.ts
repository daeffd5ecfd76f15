import { catalogOf } from '../bank/catalog';
import { attemptOn } from './attempts';
import { TEST_PASSWORD, type Person } from './people';
import type { TestServer } from './server';

/** Makes one of everything that a school stores, through the routes. */
export async function fillSchool(server: TestServer, teacher: Person, student: Person): Promise<void> {
  async function call(...args: Parameters<TestServer['call']>) {
    const reply = await server.call(...args);
    if (reply.statusCode >= 300) throw new Error(`${args[1]} answered ${reply.body}`);
    return reply.body && reply.json();
  }
  const edition = await catalogOf(server.context).current();

  await call(null, 'POST /auth/session', { username: student.username, password: TEST_PASSWORD });
  await call(student, 'POST /attempts/sync', { attempts: [attemptOn(edition, 4), attemptOn(edition, 1)] });
  await call(teacher, `POST /students/${student.id}/reset-code`);
}
