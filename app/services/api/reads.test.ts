import { dehydrate, QueryObserver } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';
import { serializeWithinCap } from '../../repositories/savedReads';
import { newReadCache, readKey, refreshReads } from './reads';

const cache = newReadCache();
afterEach(() => cache.clear());

test('changes that come while a read is under way are read afterwards, once', async () => {
  const answers = [];
  const observer = new QueryObserver(cache, {
    queryKey: readKey('GET /stores/:id/summary'),
    queryFn: () => new Promise(resolve => answers.push(resolve)),
  });
  const unsubscribe = observer.subscribe(() => {});
  refreshReads(cache, ['/summary']);
  refreshReads(cache, ['/']);
  answers[0]('before the change');
  await waitFor(() => expect(answers).toHaveLength(2));
  answers[1]('after the change');
  await waitFor(() => expect(observer.getCurrentResult()).toMatchObject({ data: 'after the change', isFetching: false }));
  expect(answers).toHaveLength(2);
  unsubscribe();
});

test("what is saved fits one of Android's entries, and always holds the store", () => {
  cache.setQueryData(readKey('GET /stores/:id'), { name: 'Corner Bakery' }, { updatedAt: 1 });
  const page = { items: Array(50).fill({ description: '茶'.repeat(2000) }) };
  for (let list = 0; list < 30; list++) cache.setQueryData(['list', list], { pages: [page, page], pageParams: ['', 'next'] });

  const saved = serializeWithinCap({ timestamp: 1, buster: '', clientState: dehydrate(cache) });
  const [store, ...lists] = JSON.parse(saved).clientState.queries;
  expect(Buffer.byteLength(saved)).toBeLessThan(1_300_000);
  expect(store.state.data).toEqual({ name: 'Corner Bakery' });
  expect(lists.map(list => list.state.data.pages.length)).toEqual([1, 1, 1]);
});
