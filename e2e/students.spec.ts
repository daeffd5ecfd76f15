import type { School } from '@quiz/core/accounts/replies';
import { button, expectHome, field, openTab, shown, signIn, tile } from './pages/entry';
import { recordByApi } from './pages/sheet';
import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { seedAttempts } from './support/seedAttempts';

test.use({ sampleBank: true });

test('students are found by name, with their results; a name stays text', async ({ page, school, student, bank }) => {
  const markup = '<img src=x onerror="document.title=1"><b>Bruno</b>';
  await recordByApi(school, await school.addStudent({ displayName: markup }), []);
  await school.addStudent({ displayName: 'Nicolò D’Angelo', category: 'AM' });
  const card = bank.ofCategory('B').slice(0, 30);
  await seedAttempts(
    student,
    [9, 8, 6, 5, 3, 1].map((errors) => ({
      mode: 'simulation',
      wrong: card.slice(0, errors),
      right: card.slice(errors),
    })),
  );

  await signIn(page, school.teacher);
  await expect(tile(page, 'Giulia Rossi')).toContainText(/Category B.*Simulation errors86531/);
  await expectAccessible(page);
  await field(page, 'Search students').fill("d'ANGELO nicolo");
  await expect(button(page, /Category/)).toHaveText([/^Nicolò D’AngeloCategory AM/]);
  await field(page, 'Search students').fill('bruno');
  await expect(button(page, /Category/)).toContainText(['Exam 5 May 2025: pass, 0 errors']);
  await shown(page, markup).tap();
  await expectAccessible(page);
  await tile(page, '5 May 2025').tap();
  await expect(page.getByRole('heading', { name: markup })).toBeVisible();
  await expect(page.locator('img[src=x], b')).toHaveCount(0);
});

test('a teacher gives a reset code, removes a student and replaces the invite code', async ({
  page,
  openDevice,
  school,
  student,
}) => {
  await signIn(page, school.teacher);
  await tile(page, 'Giulia Rossi').tap();
  await tile(page, 'Give a reset code').tap();
  const code = await page.getByTestId('code').innerText();
  await expectAccessible(page);
  await button(page, 'Done').tap();

  const phone = await openDevice();
  await phone.goto('/');
  await button(phone, 'Forgot your password?').tap();
  await field(phone, 'Username').fill(student.username);
  await field(phone, 'Reset code').fill(code);
  await field(phone, 'New password').fill('a brand new password');
  await button(phone, 'Set password and sign in').tap();
  await expectHome(phone);

  await tile(page, 'Remove from the school').tap();
  await button(page, 'Remove').tap();
  await expect(shown(page, /^No students yet/)).toBeVisible();

  await openTab(page, 'School');
  await expect(page.getByTestId('code')).toHaveText(school.inviteCode);
  await button(page, 'Replace the code').tap();
  await button(page, 'Replace').tap();
  await expect(page.getByRole('dialog')).toBeHidden();
  const { inviteCode } = await school.teacher.api.get<School>('/school');
  expect(inviteCode).not.toBe(school.inviteCode);
  await expect(page.getByTestId('code')).toHaveText(inviteCode);
});
