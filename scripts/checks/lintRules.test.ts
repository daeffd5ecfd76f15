import { ESLint } from 'eslint';
import { expect, test } from 'vitest';
import { ROOT } from '../lib/paths';

const eslint = new ESLint({ cwd: ROOT });

test.each([
  ['core/src/a.ts', "import 'node:fs';", ['no-restricted-imports']],
  ['core/src/a.ts', "import '@quiz/server/app';", ['no-restricted-imports']],
  ['server/src/a.ts', "import '../../app/services/a';", ['no-restricted-imports']],
  ['server/src/http/a.ts', "import '../app'; import '@quiz/core/languages';", []],
  ['app/screens/a.tsx', "import '@quiz/server/app';", ['no-restricted-imports']],
  ['app/hooks/a.ts', "import '../screens/quiz/a';", ['no-restricted-imports']],
  ['app/services/api/a.ts', "import '../../hooks/a';", ['no-restricted-imports']],
  ['app/hooks/a.ts', "import '../services/a';", []],
  ['app/screens/a.tsx', "export const colour = '#FFF';", ['no-restricted-syntax']],
  ['app/constants/theme.ts', "export const colour = '#FFF';", []],
  ['core/src/a.ts', 'export const a: any = 1;', ['@typescript-eslint/no-explicit-any']],
  ['core/src/a.ts', 'export function a() {}', ['@typescript-eslint/explicit-function-return-type']],
])('%s: %s', async (filePath, code, broken) => {
  const [result] = await eslint.lintText(code, { filePath });
  expect(result.messages.map(({ ruleId }) => ruleId)).toEqual(broken);
});
