/** Writes the module that maps each name in content/pictures.json to its artwork. */
import { writeFileSync } from 'node:fs';

import pictureNames from '../content/pictures.json';

const entries = pictureNames.map(
  (name) => `  '${name}': () => require('@iconify-icons/fluent-emoji-flat/${name}').default,`,
);

writeFileSync(
  'app/assets/generated/pictures.ts',
  `// Generated from content/pictures.json by \`npm run generate\`.
import type { IconData } from '@/design-system';

export const pictureLoaders: Record<string, () => IconData> = {
${entries.join('\n')}
};
`,
);
