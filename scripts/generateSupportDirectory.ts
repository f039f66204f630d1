/** Writes the app's bundled support list from the server's seed file, without the source credits. */
import { readFileSync, writeFileSync } from 'node:fs';

import { supportDirectorySchema } from '../src/domain/support';

const SOURCE_PATH = 'server/evenday/content/data/support.json';
const OUTPUT_PATH = 'src/services/content/supportDirectory.generated.json';

const directory = supportDirectorySchema.parse(JSON.parse(readFileSync(SOURCE_PATH, 'utf8')));
writeFileSync(OUTPUT_PATH, `${JSON.stringify(directory, null, 2)}\n`);
