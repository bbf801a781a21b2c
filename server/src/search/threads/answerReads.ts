import { parentPort } from 'node:worker_threads';
import { type ProductTexts, readTexts } from '../store/readTexts';

parentPort?.on('message', (texts: ProductTexts) => parentPort?.postMessage(readTexts(texts)));
