import { CARD_UIDS, getLinkedStudent } from '../dev/school';
import { expect, test } from './support/fixtures';

test('the log shows and shares the newest 500 events', async ({
  phone,
  page,
}) => {
  const { cardUid } = getLinkedStudent('Amara Okafor');
  await phone.signIn('attendant');
  await phone.openTab('Scan');
  await phone.tapCard(cardUid);
  await page.evaluate(uid => {
    for (let readCount = 0; readCount < 520; readCount += 1) {
      window.simulator!.tapCard(uid);
    }
  }, cardUid);
  await phone.tapCard(CARD_UIDS.unknown);

  await phone.openTab('Logs');
  await expect(page.getByRole('radio', { name: 'All 500' })).toBeChecked();

  const { fileName, content } = await phone.readSharedFile(
    phone.getButton('Share'),
  );
  const timestamps = content
    .trimEnd()
    .split('\n')
    .map(line => line.split(' ')[0]);
  expect(fileName).toMatch(/\.txt$/);
  expect(timestamps).toHaveLength(500);
  expect(timestamps).toEqual([...timestamps].sort().reverse());

  await page.getByRole('radio', { name: 'NFC' }).click();
  await expect(page.getByRole('listitem').first()).toContainText(
    CARD_UIDS.unknown,
  );
});
