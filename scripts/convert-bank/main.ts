import { existsSync, readdirSync } from 'node:fs';
import { writeFolder } from '@quiz/server/bank/folder/writeFolder';
import { convertCopies } from './convert';

const USAGE = `Usage: npm run convert-bank -- COPIES_DIR OUT_DIR
COPIES_DIR holds the clones patente/, cruscotto/ and roadready-it/. See docs/bank.md.`;

async function main([copiesDir, outDir, ...extra]: string[]): Promise<void> {
  if (!copiesDir || !outDir || extra.length > 0) throw new Error(USAGE);
  if (existsSync(outDir) && readdirSync(outDir).length > 0)
    throw new Error(`${outDir} is not empty; name a new folder`);
  const bank = await convertCopies(copiesDir);
  await writeFolder(outDir, bank);
  console.log(`Wrote ${bank.statements.length} statements of edition ${bank.about.edition} to ${outDir}`);
  console.log(`Serve them with: npm start -- --bank ${outDir}`);
}

main(process.argv.slice(2)).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
