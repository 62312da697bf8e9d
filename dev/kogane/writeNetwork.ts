import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { zipTables } from './archive';
import { KOGANE_RAILWAY, OTHER_COMPANIES } from './description';
import { feedTables } from './feed';
import { layOut } from './geography';
import { feedFileName, operatorFile } from './operatorFile';
import { scheduleCompany } from './trips';

/** Writes the invented Kogane Railway, its partners and its buses as a network folder. */
export async function writeNetwork(dir: string): Promise<void> {
  const railway = scheduleCompany(KOGANE_RAILWAY, layOut(KOGANE_RAILWAY.lines));
  const others = OTHER_COMPANIES.map((plan) => scheduleCompany(plan, layOut(plan.lines, railway.places)));

  await mkdir(dir, { recursive: true });
  for (const company of [railway, ...others]) {
    await writeFile(join(dir, feedFileName(company.plan)), zipTables(feedTables(company)));
  }
  await writeFile(join(dir, 'operator.json'), operatorFile(railway, OTHER_COMPANIES));
}
