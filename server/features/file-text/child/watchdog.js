// Ends the reading process when it outgrows its memory or outlives the server. This has a thread
// of its own, since a decoder may keep the main one busy; V8's heap limit would not cover pixels.
import { workerData as memoryBytes } from 'node:worker_threads';

const server = process.ppid;

setInterval(() => {
  if (process.memoryUsage.rss() > memoryBytes || process.ppid !== server)
    process.kill(process.pid, 'SIGKILL');
}, 100);
