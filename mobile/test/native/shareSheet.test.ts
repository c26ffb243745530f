import { Share } from 'react-native';
import { shareSheet } from '../../src/native/shareSheet';

it('puts the link in the message, which both platforms share', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});

  await shareSheet.shareLink({
    title: 'Enroll your tablet',
    message: 'Open this link:',
    url: 'tabard://enroll?code=MDY4WRA7',
  });

  expect(share).toHaveBeenCalledWith(
    {
      title: 'Enroll your tablet',
      message: 'Open this link:\ntabard://enroll?code=MDY4WRA7',
    },
    { subject: 'Enroll your tablet' },
  );
});
