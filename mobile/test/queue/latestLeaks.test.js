import { latestLeaksSlice, leaksChanged } from '../../context/latestLeaksSlice';

test('when 500 changed leaks are held, the one that changed longest ago makes room', () => {
  const row = (number, version) => ({ id: `leak-${number}`, version });
  const news = [Array.from({ length: 500 }, (_, index) => row(index, 1)), [row(0, 2), row(500, 2)]];
  const { rows } = news.map((leaks) => leaksChanged(leaks)).reduce(latestLeaksSlice.reducer, undefined);

  expect([rows['leak-0'], rows['leak-1'], rows['leak-500']]).toEqual([row(0, 2), undefined, row(500, 2)]);
});
