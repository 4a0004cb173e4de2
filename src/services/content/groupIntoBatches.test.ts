import fc from 'fast-check';

import { groupIntoBatches, MAX_BATCH_BYTES } from './groupIntoBatches';

const membersArbitrary = fc
  .array(fc.record({ gapBytes: fc.nat(1000), sizeBytes: fc.integer({ min: 1, max: 5e6 }) }))
  .map((layouts) => {
    let end = 0;
    return layouts.map(({ gapBytes, sizeBytes }) => {
      end += gapBytes + sizeBytes;
      return { offset: end - sizeBytes, sizeBytes };
    });
  });

it('puts each member into one batch, in the order of the offsets', () => {
  fc.assert(
    fc.property(membersArbitrary, (members) => {
      const batches = groupIntoBatches([...members].reverse());

      expect(batches.flatMap((batch) => batch.members)).toEqual(members);
    }),
  );
});

it('exceeds the batch size only for a single member', () => {
  fc.assert(
    fc.property(membersArbitrary, (members) => {
      const sharedBatches = groupIntoBatches(members).filter((batch) => batch.members.length > 1);

      for (const { start, end } of sharedBatches) expect(end - start).toBeLessThan(MAX_BATCH_BYTES);
    }),
  );
});
