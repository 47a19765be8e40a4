// Writes src/assets/chimes/<chimePackId>_<cue>.wav. The files are also notification sounds, and
// Android accepts only lowercase letters, digits and underscores in a resource name.
import { writeFile } from 'node:fs/promises';

import { CHIME_PACKS } from './chimes/packs.mjs';
import { synthesizeChime } from './chimes/synthesis.mjs';
import { encodeWav } from './chimes/wav.mjs';

const OUTPUT_DIRECTORY = new URL('../src/assets/chimes/', import.meta.url);

for (const [chimePackId, { cues }] of Object.entries(CHIME_PACKS)) {
  for (const cue of Object.keys(cues)) {
    const fileName = `${chimePackId}_${cue}.wav`;
    const wav = encodeWav(synthesizeChime(chimePackId, cue));
    await writeFile(new URL(fileName, OUTPUT_DIRECTORY), wav);
    console.log(`${fileName}: ${wav.length} bytes`);
  }
}
