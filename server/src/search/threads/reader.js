// Starts a reader thread from source. The build puts answerReads.ts, bundled, in this file's place.
import { tsImport } from 'tsx/esm/api';

await tsImport('./answerReads.ts', import.meta.url);
