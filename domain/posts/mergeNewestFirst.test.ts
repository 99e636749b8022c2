import { mergeNewestFirst } from './mergeNewestFirst';

function createReader(...batches) {
  return jest.fn(async () => batches.shift()?.map(([id, publishedAt]) => ({ id, publishedAt })) ?? null);
}

async function mergeIds(readers, count) {
  return (await mergeNewestFirst(readers, count)).map(({ id }) => id);
}

test('posts of several queries interleave by time', async () => {
  const readers = [createReader([['a', 9]], [['c', 3]]), createReader([['b', 5]])];

  expect(await mergeIds(readers, 10)).toEqual(['a', 'b', 'c']);
});

test('posts of the same time are in descending id order', async () => {
  expect(await mergeIds([createReader([['a', 1]]), createReader([['b', 1]])], 2)).toEqual(['b', 'a']);
});

test('an empty batch does not end its query', async () => {
  expect(await mergeIds([createReader([], [['a', 1]])], 1)).toEqual(['a']);
});

test('a query whose batch is not used up is not read again', async () => {
  const olderReader = createReader([['c', 2]], [['d', 1]]);

  await mergeIds([createReader([['a', 9]], [['b', 8]]), olderReader], 2);

  expect(olderReader).toHaveBeenCalledTimes(1);
});

test('no queries give no posts', async () => {
  expect(await mergeIds([], 10)).toEqual([]);
});
