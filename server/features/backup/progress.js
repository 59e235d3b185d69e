import pMap from 'p-map';
import { SECOND } from '@warkat/rules';

/** Maps `items` through `work`, and tells the operator how far a long run has come. */
export async function withProgress(title, items, work, concurrency = 1) {
  let done = 0;
  const timer = setInterval(() => console.log(`${title}: ${done} of ${items.length}`), 5 * SECOND);
  try {
    return await pMap(items, (item) => work(item).finally(() => done++), { concurrency });
  } finally {
    clearInterval(timer);
  }
}
