// Saves a small database of this release as SQL, for the upgrade test to open in every later one: npm run save-release-data
import { mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { dataFileIn } from '../server/db/open';
import { furnishShop } from '../server/testing/furnishedShop';
import { startTestServer } from '../server/testing/server';

const FOLDER = 'server/testing/releases';

const dataDir = mkdtempSync(join(tmpdir(), 'storefront-release-'));
const server = await startTestServer({ dataDir, databaseUrl: undefined });
await furnishShop(server, 'Quince').finally(server.stop);

const sqlite = new Sqlite(dataFileIn(dataDir));
const lines = ['pragma foreign_keys = off;'];
for (const { type, name, sql } of sqlite.prepare('select type, name, sql from sqlite_schema where sql is not null order by rowid').all()) {
  lines.push(`${sql};`);
  if (type !== 'table') continue;
  const quoted = sqlite.pragma(`table_info("${name}")`).map(column => `quote("${column.name}")`);
  const rows = sqlite.prepare(`select ${quoted} from "${name}"`).raw().all();
  lines.push(...rows.map(values => `insert into "${name}" values (${values.join(', ')});`));
}
sqlite.close();
rmSync(dataDir, { recursive: true });

const file = `${FOLDER}/${JSON.parse(readFileSync('package.json', 'utf8')).version}.sql`;
mkdirSync(FOLDER, { recursive: true });
// Sort keys hold a control character, which would make tools treat the file as binary.
writeFileSync(file, `${lines.join('\n').replaceAll('\x01', "' || char(1) || '")}\n`);
console.log(`Saved ${file}.`);
