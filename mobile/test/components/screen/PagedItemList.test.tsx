import type { Page } from '@tabard/contract';
import { fireEvent, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { ApiError } from '../../../src/api/ApiError';
import { PagedItemList } from '../../../src/components/screen/PagedItemList';
import { Screen } from '../../../src/components/screen/Screen';
import { usePagedList } from '../../../src/queries/usePagedList';
import { actAndFlush } from '../../support/actAndFlush';
import { buildPage } from '../../support/consoleBuilders';
import { pressButton } from '../../support/interactions';
import { renderComponent } from '../../support/renderComponent';

jest.useFakeTimers();

function NameList({ fetchPage }: { fetchPage: () => Promise<Page<string>> }) {
  const list = usePagedList(['names'], fetchPage);
  return (
    <Screen title="Names">
      <PagedItemList
        list={list}
        getKey={name => name}
        renderItem={name => <Text>{name}</Text>}
        emptyState={<Text>No names</Text>}
      />
    </Screen>
  );
}

it('shows a skeleton until the first page arrives', async () => {
  await renderComponent(<NameList fetchPage={() => new Promise(() => {})} />);

  expect(
    screen.getByRole('progressbar', { name: 'Loading' }),
  ).toBeOnTheScreen();
});

it('shows the empty state for an empty page', async () => {
  await renderComponent(<NameList fetchPage={async () => buildPage([])} />);

  expect(screen.getByText('No names')).toBeOnTheScreen();
});

it('loads the list on a retry after an error', async () => {
  const fetchPage = jest
    .fn()
    .mockRejectedValueOnce(new ApiError('network', 'No answer'))
    .mockResolvedValue(buildPage(['Van 14']));
  await renderComponent(<NameList fetchPage={fetchPage} />);

  await pressButton('Try again');

  expect(screen.getByText('Van 14')).toBeOnTheScreen();
});

it('appends the next page at the end of the list', async () => {
  const fetchPage = jest
    .fn()
    .mockResolvedValueOnce({ items: ['Van 14'], next_cursor: 'second' })
    .mockResolvedValue(buildPage(['Van 15']));
  await renderComponent(<NameList fetchPage={fetchPage} />);

  await actAndFlush(() => fireEvent(screen.getByText('Van 14'), 'endReached'));

  expect(screen.getAllByText(/^Van/)).toHaveLength(2);
});

it('keeps the items under a "Last synced" notice when offline', async () => {
  const { services } = await renderComponent(
    <NameList fetchPage={async () => buildPage(['Van 14'])} />,
  );

  await actAndFlush(() => services.networkMonitor.setOnline(false));

  expect(screen.getByText(/^Last synced/)).toBeOnTheScreen();
  expect(screen.getByText('Van 14')).toBeOnTheScreen();
});
