import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { Pager } from './Pager';

function createPager(pageIndex: number) {
  return (
    <Pager pageIndex={pageIndex} renderPage={(offset) => <Text>Page {pageIndex + offset}</Text>} />
  );
}

test.each([-4, -3, -2, -1, 0, 1, 2, 3, 4])('page %i is the only accessible one', (pageIndex) => {
  render(createPager(pageIndex));

  expect(screen.getByText(/^Page/)).toHaveTextContent(`Page ${pageIndex}`);
});

test.each([-1, 1])('a step of %i reveals a page that is already mounted', (direction) => {
  render(createPager(0));
  const adjacentPage = screen.getByText(`Page ${direction}`, { includeHiddenElements: true });

  screen.rerender(createPager(direction));

  expect(screen.getByText(`Page ${direction}`) === adjacentPage).toBe(true);
});
