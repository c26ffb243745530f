import { useQuery } from '@tanstack/react-query';
import { screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { ApiError } from '../../../src/api/ApiError';
import { Button } from '../../../src/components/buttons/Button';
import { QueryContent } from '../../../src/components/states/QueryContent';
import { pressButton } from '../../support/interactions';
import { renderComponent } from '../../support/renderComponent';

jest.useFakeTimers();

function PolicyName({ fetchName }: { fetchName: () => Promise<string> }) {
  const query = useQuery({ queryKey: ['name'], queryFn: fetchName });
  return (
    <>
      <QueryContent query={query}>{name => <Text>{name}</Text>}</QueryContent>
      <Button label="Refresh" onPress={query.refetch} />
    </>
  );
}

function renderWithRefetchError(error: ApiError) {
  const fetchName = jest
    .fn()
    .mockResolvedValueOnce('Warehouse')
    .mockRejectedValue(error);
  return renderComponent(<PolicyName fetchName={fetchName} />);
}

it('keeps cached data when a refetch fails', async () => {
  await renderWithRefetchError(new ApiError('network', 'No answer'));

  await pressButton('Refresh');

  expect(screen.getByText('Warehouse')).toBeOnTheScreen();
});

it('replaces cached data with the error when the record is not found', async () => {
  await renderWithRefetchError(new ApiError('not_found', 'Policy not found'));

  await pressButton('Refresh');

  expect(screen.getByText('Policy not found')).toBeOnTheScreen();
  expect(screen.queryByText('Warehouse')).not.toBeOnTheScreen();
});
