import { pipeline } from 'node:stream/promises';
import { workerData } from 'node:worker_threads';
import { receiveEntries } from '../books/receive.js';
import { drawAgendaBook } from './agenda-book.js';

await pipeline(drawAgendaBook(receiveEntries(), workerData), process.stdout);
