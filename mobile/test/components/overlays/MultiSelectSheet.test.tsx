import { screen } from '@testing-library/react-native';
import { MultiSelectSheet } from '../../../src/components/overlays/MultiSelectSheet';
import { LIVE_INTERVAL_MS } from '../../../src/queries/useLiveQuery';
import { usePagedList } from '../../../src/queries/usePagedList';
import { actAndFlush } from '../../support/actAndFlush';
import {
  fillField,
  pressButton,
  pressControl,
} from '../../support/interactions';
import { renderComponent } from '../../support/renderComponent';

jest.useFakeTimers();

const FIRST_PAGE = {
  items: [
    { id: 'baseline', name: 'Baseline' },
    { id: 'drivers', name: 'Drivers' },
  ],
  next_cursor: 'second',
};
const SECOND_PAGE = {
  items: [{ id: 'warehouse', name: 'Warehouse' }],
  next_cursor: null,
};

function PolicySheet({
  onConfirm = jest.fn(),
  getFirstPage = () => FIRST_PAGE,
  ...sheetProps
}) {
  const list = usePagedList(['policies'], async cursor =>
    cursor ? SECOND_PAGE : getFirstPage(),
  );
  return (
    <MultiSelectSheet
      title="Policies"
      searchLabel="Search policies"
      list={list}
      getSubtitle={() => 'Version 1'}
      emptyState={null}
      initialIds={['baseline']}
      onConfirm={onConfirm}
      onClose={jest.fn()}
      {...sheetProps}
    />
  );
}

async function searchPolicies(text: string) {
  await fillField('Search policies', text);
  await actAndFlush(() => jest.runOnlyPendingTimers());
  await actAndFlush();
}

it('confirms without an item that was unchecked', async () => {
  const onConfirm = jest.fn();
  await renderComponent(<PolicySheet onConfirm={onConfirm} />);
  await pressControl('checkbox', /Baseline/);

  await pressButton('Done');

  expect(onConfirm).toHaveBeenCalledWith([]);
});

it('keeps a selected item that the search hides', async () => {
  const onConfirm = jest.fn();
  await renderComponent(<PolicySheet onConfirm={onConfirm} />);
  await searchPolicies('driv');
  await pressControl('checkbox', /Drivers/);

  await pressButton('Done');

  expect(onConfirm).toHaveBeenCalledWith(['baseline', 'drivers']);
});

it('finds an item on a page that was not loaded', async () => {
  await renderComponent(<PolicySheet />);

  await searchPolicies('WARE');

  expect(screen.getByRole('checkbox')).toHaveTextContent(/Warehouse/);
});

it('says when nothing matches the search', async () => {
  await renderComponent(<PolicySheet />);

  await searchPolicies('kiosk');

  expect(screen.getByText('No matches')).toBeOnTheScreen();
});

describe('when a selected item is deleted', () => {
  async function deleteSelectedItem() {
    const onConfirm = jest.fn();
    const getFirstPage = jest.fn(() => FIRST_PAGE);
    await renderComponent(
      <PolicySheet onConfirm={onConfirm} getFirstPage={getFirstPage} />,
    );
    await pressControl('checkbox', /Drivers/);
    getFirstPage.mockReturnValue({
      ...FIRST_PAGE,
      items: FIRST_PAGE.items.slice(1),
    });
    await actAndFlush(() => jest.advanceTimersByTime(LIVE_INTERVAL_MS));
    await actAndFlush();
    return onConfirm;
  }

  it('names it', async () => {
    await deleteSelectedItem();

    expect(screen.getByText(/'Baseline' was deleted/)).toBeOnTheScreen();
  });

  it('confirms without it', async () => {
    const onConfirm = await deleteSelectedItem();

    await pressButton('Done');

    expect(onConfirm).toHaveBeenCalledWith(['drivers']);
  });
});

it('disables its action while nothing is selected', async () => {
  await renderComponent(<PolicySheet confirmLabel="Assign" initialIds={[]} />);

  expect(screen.getByRole('button', { name: 'Assign' })).toBeDisabled();
});

it('can save a selection that was emptied', async () => {
  await renderComponent(<PolicySheet confirmLabel="Save" />);

  await pressControl('checkbox', /Baseline/);

  expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled();
});
