import { afterEach, beforeEach } from 'vitest';
import { ensureBank } from '../../bank/importBank';
import type { Person, TestSchool } from '../../testing/people';
import { startTestServer, type TestServer } from '../../testing/server';

interface Setting {
  server: TestServer;
  school: TestSchool;
  teacher: Person;
  student: Person;
}

/** Gives each test of the file a server with the sample bank and one school. */
export function withSchool(receive: (setting: Setting) => void): void {
  let server: TestServer;
  beforeEach(async () => {
    server = await startTestServer();
    await ensureBank(server.context);
    const school = await server.addSchool();
    receive({ server, school, teacher: school.teacher, student: await school.addStudent() });
  });
  afterEach(() => server.close());
}
