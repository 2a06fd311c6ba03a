import { buildDeal, newStage, wonStage } from '../../../test/crmFactories';
import { createFakePhone } from '../../../test/fakePhone';
import { createCrmServer } from '../../../test/fakeServer/crmRoutes';
import { getDealListQuery } from '../../api/deals';
import { getCachedDeals } from '../cachedRecords';

test('keeps a moved deal in its stage when an older version arrives late', async () => {
  const deal = buildDeal({ version: 2, stage_id: wonStage.id });
  const server = createCrmServer({ deals: [deal] });
  const { client, queryClient } = (await createFakePhone(server).launchSignedIn()).runtime;
  await queryClient.fetchInfiniteQuery(getDealListQuery(client, { stage_id: wonStage.id }));

  const data = { ...deal, version: 1, stage_id: newStage.id };
  server.socket.emitFrame({ type: 'deal.updated', data });
  await jest.advanceTimersByTimeAsync(100);

  expect(getCachedDeals(queryClient)).toEqual([deal]);
});
