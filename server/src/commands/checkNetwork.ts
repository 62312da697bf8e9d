import { runOnFolder } from './folderCommand';
import { reportOn } from './networkReport';

await runOnFolder('network:check', (inspection) => console.log(`\n${reportOn(inspection, Date.now())}`));
