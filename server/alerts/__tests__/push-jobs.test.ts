import { partitionIdSpace } from '../push-jobs';

const toInteger = (uuid: string) => BigInt(`0x${uuid.replaceAll('-', '')}`);

it.each([1, 3, 100, 1001])(
  'partitions all UUIDs into %i ranges without gap or overlap',
  (rangeCount) => {
    const ranges = partitionIdSpace(rangeCount);
    const starts = ranges.map(({ firstId }) => toInteger(firstId));
    const exclusiveEnds = ranges.map(({ lastId }) => toInteger(lastId) + 1n);
    expect(ranges).toHaveLength(rangeCount);
    expect([...starts, 1n << 128n]).toEqual([0n, ...exclusiveEnds]);
  },
);
